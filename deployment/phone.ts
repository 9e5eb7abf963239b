import type {Device} from '../src/device/ports';

/** Hand in your `MediaStore` and `PushGateway` here: see docs/deploying.md. */
export const phonePorts: Pick<Device, 'createMediaStore' | 'push'> = {};
