import type {Notice} from '../../../domain/notifications/records';
import type {Server} from '../core/server';

/** Runs after the transaction that wrote the inbox has committed. */
export async function pushNotices(
  server: Server,
  orgId: string,
  notices: readonly Notice[],
): Promise<void> {
  await server.push?.send(orgId, notices);
}
