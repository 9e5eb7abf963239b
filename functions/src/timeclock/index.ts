import type {ServerArea} from '../core/area';
import {approvalHandlers} from './approvals';
import {correctionHandlers} from './corrections';
import {exportHandler} from './exportTimecards';
import {judgePunch} from './judgePunch';
import {issueCode, posterHandlers} from './poster';

export const timeclockArea: ServerArea = {
  handlers: [...posterHandlers, ...correctionHandlers, ...approvalHandlers, exportHandler],
  reactions: [judgePunch],
  setUp: (change, server) => issueCode(change, 1, server.now()),
};
