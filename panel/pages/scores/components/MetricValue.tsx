import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {gradeOf, resultIn, type Goal} from '../../../../domain/scores/metrics';
import type {ScoreRow} from '../../../../domain/scores/records';
import {isLow} from '../../../../domain/scores/tiers';
import {gradeTone} from '../../../../src/hooks/scores/tones';
import {Status} from '../../../components';

/** A value as imported. Only one that falls well short is marked, so that it stands out of a table. */
const MetricValue = ({row, goal}: {row: ScoreRow; goal: Goal | undefined}): ReactNode => {
  const {t} = useTranslation('scores');
  const result = goal && resultIn(row, goal.key);
  if (!result?.text)
    return <span style={{color: 'var(--secondary)', whiteSpace: 'nowrap'}}>{t('noData')}</span>;
  const grade = goal && gradeOf(result, goal);
  return isLow(grade) ? <Status tag label={result.text} tone={gradeTone(grade)} /> : result.text;
};

export default MetricValue;
