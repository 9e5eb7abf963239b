import type {Plan} from '../../../domain/schedule/drafts';
import type {DaySpan} from '../../../domain/schedule/timeOff';
import {useCompany} from '../../context/CompanyContext';
import type {DayStyle} from '../../i18n/format';
import {useFormat} from '../useFormat';

interface SpanFormat {
  /** "Sun, Jan 10 – Tue, Jan 12", with years if it lies wholly in another one. */
  days(span: DaySpan, style?: DayStyle): string;
  /** "9:30 AM – 7:30 PM". */
  hours(plan: Plan): string;
}

export function useSpanFormat(): SpanFormat {
  const format = useFormat();
  const year = useCompany().today.slice(0, 4);
  return {
    days({start, end}, style) {
      const ends = [...new Set([start, end])];
      const shown = ends.some(day => day.startsWith(year)) ? style : 'withYear';
      return ends.map(day => format.day(day, shown)).join(' – ');
    },
    hours: ({start, end}) => `${format.clock(start)} – ${format.clock(end)}`,
  };
}
