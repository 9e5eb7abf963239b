import type {ServerArea} from '../core/area';
import {pinFactorHandler} from './secondFactor';

export const accessArea: ServerArea = {handlers: [pinFactorHandler]};
