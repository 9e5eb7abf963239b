import type {Device} from '../device/ports';
import {requiredContext} from './requiredContext';

export const [DeviceContext, useDevice] = requiredContext<Device>('Device');
