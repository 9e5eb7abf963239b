import {weekStartOf} from '../../../domain/core/time';
import {clockStateOf, totalsOf, type ClockState} from '../../../domain/timeclock/hours';
import {stationCodeHashes, type CodeHash} from '../../../domain/timeclock/stationCode';
import {entriesOfWeek} from '../../../domain/timeclock/timecards';
import {useCompany} from '../../context/CompanyContext';
import {useRecord} from '../data/useRecord';
import {useNow} from '../useNow';
import {useHours, type Hours} from './useHours';

export interface MyClock extends Hours {
  state: ClockState;
  workedThisWeek: number;
}

export function useMyClock(): MyClock {
  const {me, org, today} = useCompany();
  const thisWeek = weekStartOf(today, org.weekStart);
  const hours = useHours(me.id, thisWeek);
  return {
    ...hours,
    state: clockStateOf(hours.entries, useNow()),
    workedThisWeek: totalsOf(entriesOfWeek(hours.entries, thisWeek)).worked,
  };
}

export function useCodeHash(): CodeHash | null | undefined {
  const {org, can} = useCompany();
  return useRecord(stationCodeHashes, can('writeOwn', 'timeClock') ? org.id : null).data;
}
