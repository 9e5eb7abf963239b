import {useTranslation} from 'react-i18next';
import type {IconName} from '../../../Components';
import type {Tone} from '../../../constant/colors';
import {useCompany} from '../../../context/CompanyContext';
import {useEntryText} from '../../../hooks/timeclock/useEntryText';
import {useMyClock} from '../../../hooks/timeclock/useMyClock';
import {useFormat} from '../../../hooks/useFormat';

const LOOKS = {
  unknown: {icon: 'scan-outline', tone: 'neutral'},
  out: {icon: 'scan-outline', tone: 'accent'},
  done: {icon: 'checkmark-done-outline', tone: 'neutral'},
  in: {icon: 'stopwatch-outline', tone: 'success'},
  meal: {icon: 'restaurant-outline', tone: 'caution'},
  forgotten: {icon: 'alert-circle-outline', tone: 'danger'},
} as const;

interface ClockText {
  title: string;
  detail: string;
  icon: IconName;
  tone: Tone;
}

export function useClockText(): ClockText {
  const {t} = useTranslation('timeclock');
  const {today} = useCompany();
  const format = useFormat();
  const {hours} = useEntryText();
  const {state, stored} = useMyClock();
  const as = (look: keyof typeof LOOKS, detail: string): ClockText => ({
    ...LOOKS[look],
    title: t(`clock.states.${look}`),
    detail,
  });

  if (state.phase === 'forgotten') {
    return as('forgotten', t('clock.openSince', {moment: format.moment(state.stint.in.at)}));
  }
  if (state.phase !== 'out') {
    const {phase, since, worked} = state;
    return as(phase, t('clock.since', {time: format.time(since), hours: hours(worked)}));
  }
  const out = state.stint?.out;
  if (out?.date === today) return as('done', t('clock.leftAt', {time: format.time(out.at)}));
  return as(stored.status === 'ready' ? 'out' : 'unknown', t('clock.scanToPunch'));
}
