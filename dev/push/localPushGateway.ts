import type {PushGateway} from '../../src/device/ports/pushGateway';

export const createLocalPushGateway: (origin: string) => PushGateway | undefined = () => undefined;
