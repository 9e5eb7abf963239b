import {useSearchParams} from 'react-router';
import {day} from '../../domain/core/fields';
import {weekStartOf} from '../../domain/core/time';
import {useCompany} from '../../src/context/CompanyContext';

type ShownDate = [date: string, show: (date: string) => void];

/** Kept in the address, so that a link, a reload and Back all find it. Today if none is there. */
export function useShownDate(parameter: string = 'date'): ShownDate {
  const {today} = useCompany();
  const [params, setParams] = useSearchParams();
  // At once, so that two quick presses of an arrow move two steps.
  const show = (date: string): void => setParams({[parameter]: date}, {flushSync: true});
  return [day.catch(today).parse(params.get(parameter)), show];
}

export function useShownWeek(): ShownDate {
  const [date, show] = useShownDate('week');
  return [weekStartOf(date, useCompany().org.weekStart), show];
}
