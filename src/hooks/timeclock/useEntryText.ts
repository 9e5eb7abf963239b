import {useTranslation} from 'react-i18next';
import {dayAt, MINUTE} from '../../../domain/core/time';
import {CLOCK_TOLERANCE} from '../../../domain/timeclock/entries';
import {isRejection, type Decision, type Entry} from '../../../domain/timeclock/timecards';
import type {Tone} from '../../constant/colors';
import {useCompany} from '../../context/CompanyContext';
import {useFormat} from '../useFormat';

export interface EntryText {
  /** With its weekday if it falls past midnight. */
  time(entry: Entry): string;
  /** Nothing for an ordinary punch. */
  standing(entry: Entry): {label: string; tone: Tone} | undefined;
  /** Why it stands as it does, and who has decided what about it. */
  history(entry: Entry): string[];
  hours(millis: number): string;
}

export function useEntryText(): EntryText {
  const {t} = useTranslation('timeclock');
  const {timezone} = useCompany().org;
  const format = useFormat();
  const decided = (what: string, {byName, reason}: Decision): string =>
    t(reason ? 'history.withReason' : 'history.plain', {what, name: byName, reason});

  return {
    time({at, date}) {
      const day = dayAt(at, timezone);
      return day === date ? format.time(at) : `${format.day(day, 'weekday')} ${format.time(at)}`;
    },
    standing({verdict, added}) {
      if (isRejection(verdict)) return {label: t('standing.rejected'), tone: 'danger'};
      if (verdict !== 'accepted') return {label: t('standing.notCounted'), tone: 'neutral'};
      return added ? {label: t('standing.corrected'), tone: 'accent'} : undefined;
    },
    history({verdict, at, arrivedAt, added, removed, reviews}) {
      const lines: string[] = [];
      if (added) lines.push(decided(t('history.added'), added));
      if (removed) lines.push(decided(t('verdicts.removed'), removed));
      else if (verdict !== 'accepted') lines.push(t(`verdicts.${verdict}`));
      if (!added && Math.abs(arrivedAt - at) > CLOCK_TOLERANCE) {
        lines.push(t('history.received', {moment: format.moment(arrivedAt)}));
      }
      for (const review of reviews) {
        lines.push(decided(t('history.reviewed', {what: t(`exceptions.${review.kind}`)}), review));
      }
      return lines;
    },
    hours: millis => (millis === 0 ? t('noHours') : format.duration(millis / MINUTE)),
  };
}
