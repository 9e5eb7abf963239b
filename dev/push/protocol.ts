import type {PushMessage} from '../../src/device/ports/pushGateway';

export const LAUNCH_PATH = '/push/launch';
export const EVENTS_PATH = '/push/events';
// These two aren't the phone's own traffic, so a bad link leaves them alone.
export const SEND_PATH = '/controls/push/send';
export const TRAY_PATH = '/controls/push/tray';

export interface PushEvent {
  type: 'message' | 'open';
  message: PushMessage;
}

/** A push as the phone's notification tray holds it. */
export interface TrayEntry extends PushMessage {
  id: string;
}
