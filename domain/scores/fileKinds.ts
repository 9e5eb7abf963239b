import type {FileKind} from '../imports/fileKind';
import {scorecardKind} from './files/scorecard';
import {targetsKind} from './files/thresholds';

export const scoreFileKinds: FileKind[] = [targetsKind, scorecardKind];
