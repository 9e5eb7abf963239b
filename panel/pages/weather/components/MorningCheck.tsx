import {Alert, Stack, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {getWeatherSource} from '../../../../domain/weather/alerts';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useCall} from '../../../../src/hooks/data/useCall';
import {useFetched} from '../../../../src/hooks/data/useFetched';
import {Card, Loaded, Status} from '../../../components';

const MorningCheck = (): ReactNode => {
  const {t} = useTranslation('weather');
  const {org} = useCompany();
  const call = useCall();
  const source = useFetched('weatherSource', () => call(getWeatherSource, {}));
  return (
    <Card title={t('check.title')}>
      <Loaded source={source}>
        {({name}) => {
          if (name && org.station)
            return <Text size="sm">{t('check.running', {source: name})}</Text>;
          const lack = name ? 'noStation' : 'noAddress';
          return (
            <Alert color="caution" title={t(`check.${lack}`)}>
              {t(`check.${lack}Detail`)}
            </Alert>
          );
        }}
      </Loaded>
      {(['caution', 'danger'] as const).map(severity => (
        <Stack key={severity} gap={6} align="flex-start">
          <Status tone={severity} label={t(`severities.${severity}`)} />
          <Text size="sm" c="dimmed">
            {t(`check.${severity}`)}
          </Text>
        </Stack>
      ))}
    </Card>
  );
};

export default MorningCheck;
