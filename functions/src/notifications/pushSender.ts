import type {Notice} from '../../../domain/notifications/records';

export interface PushSender {
  send(orgId: string, notices: readonly Notice[]): Promise<void>;
}
