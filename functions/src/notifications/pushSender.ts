import type {PushMessage} from '../../../src/device/ports/pushGateway';

export interface Push {
  /** What the phone's `PushGateway.register` resolved to. */
  token: string;
  message: PushMessage;
}

export const MAX_PUSHES_PER_SEND = 500;

export interface PushSender {
  /**
   * Hands over up to `MAX_PUSHES_PER_SEND` pushes. Resolves to the tokens that no phone has any
   * more, which mustn't hold up the others.
   */
  send(pushes: readonly Push[]): Promise<{deadTokens: string[]}>;
}
