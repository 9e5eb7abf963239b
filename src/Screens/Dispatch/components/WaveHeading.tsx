import {memo, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {instantOf, MINUTE} from '../../../../domain/core/time';
import {readyCount, type Wave} from '../../../../domain/dispatch/board';
import {Pill, Stack, Text} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useFormat} from '../../../hooks/useFormat';
import {useNow} from '../../../hooks/useNow';

const SOON_MINUTES = 30;

const WaveHeading = ({date, wave}: {date: string; wave: Wave}): ReactNode => {
  const {t} = useTranslation('dispatch');
  const {org, today} = useCompany();
  const format = useFormat();
  const now = useNow();
  const {departureTime, standUpTime, routes} = wave;
  const ready = readyCount(routes);
  const left = standUpTime ? (instantOf(date, standUpTime, org.timezone) - now) / MINUTE : 0;
  const pressing = date === today && left <= SOON_MINUTES && ready < routes.length;
  return (
    <Stack row wrap justify="space-between" gap={4}>
      <Stack gap={0}>
        <Text variant="section" role="heading" aria-level={2}>
          {departureTime ? t('wave.title', {time: departureTime}) : t('wave.untimed')}
        </Text>
        <Text variant="caption">
          {date === today
            ? t('wave.ready', {ready, count: routes.length})
            : t('wave.size', {count: routes.length})}
        </Text>
      </Stack>
      {standUpTime !== null && (
        <Pill
          icon="time-outline"
          tone={pressing ? 'caution' : 'neutral'}
          label={
            date === today && left > 0
              ? t('wave.standUpIn', {duration: format.duration(left)})
              : t(left < 0 ? 'wave.standUpWas' : 'wave.standUpAt', {time: standUpTime})
          }
        />
      )}
    </Stack>
  );
};

export default memo(WaveHeading);
