import {scoreTargets, type ScoreTargets, type ScoreWeek} from '../../../domain/scores/records';
import {WEEKS_NEWEST_FIRST} from '../../../domain/scores/weeks';
import type {Loadable} from '../../lib/loadable';
import {useList} from '../data/useList';
import {usePagedList, type Paged} from '../data/usePagedList';
import {useFirst} from '../data/useRecord';

/** Newest first, from the week that starts on `upTo` if one is given. */
export const useScoreWeeks = (upTo?: string): Paged<ScoreWeek> =>
  usePagedList({...WEEKS_NEWEST_FIRST, where: upTo ? [['weekStart', '<=', upTo]] : []}, 10);

export const useNewestWeeks = (limit: number): Loadable<ScoreWeek[]> =>
  useList({...WEEKS_NEWEST_FIRST, limit});

export const useScoreTargets = (): Loadable<ScoreTargets | null> =>
  useFirst({collection: scoreTargets});
