import {useTranslation} from 'react-i18next';
import type {Outlook, WeatherAlert} from '../../../domain/weather/alerts';
import {hazardsOf, usFigureOf} from '../../../domain/weather/outlook';
import type {Tone} from '../../constant/colors';
import {useFormat} from '../useFormat';

export interface AlertText {
  title: string;
  lines: string[];
  tone: Tone;
}

export function useAlertText(): (alert: WeatherAlert) => AlertText {
  const {t} = useTranslation('weather');
  const format = useFormat();

  function describe(
    {extremes, advisories, problem}: Outlook,
    source: string,
  ): Omit<AlertText, 'tone'> {
    const hazards = hazardsOf(extremes);
    const headlines = [
      ...advisories.map(advisory => advisory.event),
      ...hazards.map(hazard =>
        t(`notices.${hazard}.title`, {figure: usFigureOf(extremes, hazard)}),
      ),
    ];
    const figures = t('figures', {
      source,
      low: usFigureOf(extremes, 'cold'),
      high: usFigureOf(extremes, 'heat'),
      wind: usFigureOf(extremes, 'wind'),
    });
    if (headlines.length === 0) {
      return problem
        ? {title: t('unavailable'), lines: [t('unavailableDetail')]}
        : {title: t('clear'), lines: [figures]};
    }
    const advice = advisories[0]?.dangerous ? 'warning' : (hazards[0] ?? 'advisory');
    return {
      title: headlines.join(' · '),
      lines: [t(`notices.${advice}.body`), problem ? t('partial', {source}) : figures],
    };
  }

  return ({severity, summary, source, outlook, updatedAt}) => {
    const {title, lines} = outlook
      ? describe(outlook, source)
      : {title: summary, lines: [t('postedBy', {source, time: format.time(updatedAt)})]};
    const calm = outlook?.problem ? 'neutral' : 'accent';
    return {
      title: severity === 'info' ? title : `${t(`severities.${severity}`)}: ${title}`,
      lines,
      tone: severity === 'info' ? calm : severity,
    };
  };
}
