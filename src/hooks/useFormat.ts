import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {clockTimeAt, dayAt} from '../../domain/core/time';
import {useCompany} from '../context/CompanyContext';
import {formatClockTime, formatDay, type DayStyle} from '../i18n/format';

export interface Format {
  /** "Fri, Jan 8" unless another style is asked for. */
  day(day: string, style?: DayStyle): string;
  /** `HH:mm` as "9:50 AM". */
  clock(time: string): string;
  /** An instant's time of day, in the company's zone. */
  time(at: number): string;
  /** An instant's date and time, with the year if it isn't this one. */
  moment(at: number): string;
  /** "7 h 40 min". */
  duration(minutes: number): string;
}

export function useFormat(): Format {
  const {
    org: {timezone},
    today,
  } = useCompany();
  const {
    t,
    i18n: {language},
  } = useTranslation();
  return useMemo(() => {
    const time: Format['time'] = at => formatClockTime(clockTimeAt(at, timezone), language);
    return {
      time,
      day: (day, style) => formatDay(day, language, style),
      clock: clock => formatClockTime(clock, language),
      moment(at) {
        const day = dayAt(at, timezone);
        const style = day.slice(0, 4) === today.slice(0, 4) ? 'date' : 'withYear';
        return `${day === today ? t('today') : formatDay(day, language, style)}, ${time(at)}`;
      },
      duration(total) {
        const parts = {hours: Math.floor(total / 60), minutes: Math.floor(total % 60)};
        if (parts.hours === 0) return t('duration.minutes', parts);
        return t(parts.minutes === 0 ? 'duration.hours' : 'duration.both', parts);
      },
    };
  }, [timezone, today, language, t]);
}
