import type {ServerArea} from '../core/area';
import {remindOfPolicyHandler, sendAnnouncementHandler} from './handlers';

export const announcementsArea: ServerArea = {
  handlers: [sendAnnouncementHandler, remindOfPolicyHandler],
};
