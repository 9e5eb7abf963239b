import {randomUUID} from 'node:crypto';
import {MAX_PUSHES_PER_SEND, type PushSender} from '../../functions/src/notifications/pushSender';
import type {PushGateway, PushMessage} from '../../src/device/ports/pushGateway';

export interface PushRig {
  sender: PushSender;
  /** A fresh phone's, with the app open. */
  gateway: PushGateway;
  /** Taps a push that has reached this phone's tray. */
  tap(message: PushMessage): Promise<void>;
  /** Makes a token of the right form that no phone has. */
  deadToken(): string;
}

const newMessage = (): PushMessage => ({
  title: `Tomás no vendrá ${randomUUID()}`,
  body: '"CX1" <needs> a driver 🚚\nToday',
  data: {orgId: 'org', memberId: 'org_user', screen: 'Thread', 'param.channelId': '007'},
});

/** What Vanward needs of a `PushSender` and the `PushGateway` that it reaches. Call it in a Jest file. */
export function describePushContract(name: string, createRig: () => PushRig | Promise<PushRig>) {
  describe(`${name} keeps the push contract`, () => {
    let rig: PushRig;
    let token: string;
    let stops: (() => void)[];

    const send = (message: PushMessage) => rig.sender.send([{token, message}]);
    const next = (event: 'onMessage' | 'onOpen', {gateway} = rig) =>
      new Promise(resolve => stops.push(gateway[event](resolve)));

    async function deliver() {
      const message = newMessage();
      const arrived = next('onMessage');
      expect(await send(message)).toEqual({deadTokens: []});
      await arrived;
      return message;
    }

    beforeEach(async () => {
      stops = [];
      rig = await createRig();
      token = await rig.gateway.register();
    });
    afterEach(() => stops.forEach(stop => stop()));

    test('a phone keeps one token, of 16 to 512 characters', async () => {
      expect(token).toMatch(/^.{16,512}$/);
      expect(await rig.gateway.register()).toBe(token);
    });

    test('a push arrives once and whole, at its own phone only', async () => {
      const other = await createRig();
      const otherToken = await other.gateway.register();
      const firstAtOther = next('onMessage', other);
      const heard: PushMessage[] = [];
      stops.push(rig.gateway.onMessage(message => heard.push(message)));

      const sent = [await deliver(), await deliver()];
      expect(heard).toEqual(sent);
      const message = newMessage();
      await rig.sender.send([{token: otherToken, message}]);
      expect(await firstAtOther).toEqual(message);
    });

    test('dead tokens are reported, and hold up no other push in a full batch', async () => {
      const message = newMessage();
      const dead = Array.from({length: MAX_PUSHES_PER_SEND - 1}, () => rig.deadToken());
      const arrived = next('onMessage');
      const {deadTokens} = await rig.sender.send(
        [...dead, token].map(each => ({token: each, message})),
      );
      expect(new Set(deadTokens)).toEqual(new Set(dead));
      expect(await arrived).toEqual(message);
    });

    test('only a tap opens a push', async () => {
      const opened = next('onOpen');
      await deliver();
      const message = await deliver();
      await rig.tap(message);
      expect(await opened).toEqual(message);
    });

    test('a tap made before anyone listens is kept for the first listener, and told once', async () => {
      const message = await deliver();
      await rig.tap(message);
      await deliver();
      expect(await next('onOpen')).toEqual(message);

      const later = jest.fn();
      stops.push(rig.gateway.onOpen(later));
      await deliver();
      expect(later).not.toHaveBeenCalled();
    });

    test('a listener that has unsubscribed hears nothing', async () => {
      const gone = jest.fn();
      rig.gateway.onMessage(gone)();
      await deliver();
      expect(gone).not.toHaveBeenCalled();
    });
  });
}
