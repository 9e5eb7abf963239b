import {notifications} from '../../../../domain/notifications/records';
import {aboutDriver, type AccessRows} from '../table';

export const notificationsRows: AccessRows = {
  collections: [{collection: notifications, example: aboutDriver, readers: ['self']}],
};
