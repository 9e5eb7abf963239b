import type {PushSender} from '../../functions/src/notifications/pushSender';

export const localPushSender: PushSender | undefined = undefined;
