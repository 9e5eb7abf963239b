import type {ServerPorts} from '../functions/src/core/server';

/** Hand in your `PushSender` here: see docs/deploying.md. */
export const serverPorts: Pick<ServerPorts, 'push'> = {};
