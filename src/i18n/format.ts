import {format} from 'date-fns/format';
import {enUS} from 'date-fns/locale/en-US';
import {es} from 'date-fns/locale/es';
import {parseISO} from 'date-fns/parseISO';

const ENGLISH = {
  short: 'EEE, MMM d',
  long: 'EEEE, MMMM d',
  date: 'MMM d',
  withYear: 'MMM d, yyyy',
  weekday: 'EEE',
  weekdayLong: 'EEEE',
  dayOfMonth: 'd',
};
export type DayStyle = keyof typeof ENGLISH;

const SPANISH: Record<DayStyle, string> = {
  ...ENGLISH,
  short: 'EEE d MMM',
  long: "EEEE d 'de' MMMM",
  date: 'd MMM',
  withYear: 'd MMM yyyy',
};

// A day and a clock time carry no zone: both are parsed and printed in the device's own.
export const formatDay = (day: string, language: string, style: DayStyle = 'short'): string =>
  language === 'es'
    ? format(parseISO(day), SPANISH[style], {locale: es})
    : format(parseISO(day), ENGLISH[style], {locale: enUS});

export const formatClockTime = (time: string, language: string): string =>
  format(parseISO(`2000-01-01T${time}`), language === 'es' ? 'h:mm aaaa' : 'h:mm a');

/** "(312) 555-0100". A number from outside North America stays as it is stored. */
export const formatPhone = (number: string | null): string | null =>
  number && number.replace(/^\+1(\d{3})(\d{3})(\d{4})$/, '($1) $2-$3');
