import type {ServerArea} from '../core/area';
import {registerPushHandler, unregisterPushHandler} from './registration';

export const notificationsArea: ServerArea = {
  handlers: [registerPushHandler, unregisterPushHandler],
};
