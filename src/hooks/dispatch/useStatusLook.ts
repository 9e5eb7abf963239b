import {useTranslation} from 'react-i18next';
import type {RouteStatus} from '../../../domain/dispatch/readiness';
import type {Tone} from '../../constant/colors';

/** A route's status in a word or two. */
export function useStatusLook(): (status: RouteStatus) => {label: string; tone: Tone} {
  const {t} = useTranslation('dispatch');
  return ({problems: [worst], checks, gaps}) => {
    if (worst)
      return {label: t(`problems.${worst}`), tone: worst === 'noDriver' ? 'caution' : 'danger'};
    if (gaps > 0) return {label: t(checks ? 'notReady' : 'noVan'), tone: 'caution'};
    return checks ? {label: t('ready'), tone: 'success'} : {label: t('staffed'), tone: 'accent'};
  };
}
