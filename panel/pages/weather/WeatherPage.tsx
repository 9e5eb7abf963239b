import {SimpleGrid, Stack, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useCompany} from '../../../src/context/CompanyContext';
import {useAlerts} from '../../../src/hooks/weather/useAlerts';
import {useSafetyAlerts} from '../../../src/hooks/weather/useSafetyAlerts';
import {Card, Form, FormRadios, FormText, Loaded, Page} from '../../components';
import {useUnsaved} from '../../hooks/useDiscardGuard';
import AlertNotice from './components/AlertNotice';
import MorningCheck from './components/MorningCheck';

const WeatherPage = (): ReactNode => {
  const {t} = useTranslation('weather');
  const {can, today} = useCompany();
  const alerts = useAlerts(today);
  const {form, severities, reach, post, withdraw} = useSafetyAlerts();
  useUnsaved(form.formState.isDirty);
  const posts = can('writeAll', 'dispatch');

  return (
    <Page title={t('titles.weather')} summary={t('summary')}>
      <SimpleGrid cols={{base: 1, md: 2}} style={{alignItems: 'start'}}>
        <Stack>
          <Card title={t('onToday')}>
            <Loaded source={alerts}>
              {shown =>
                shown.length > 0 ? (
                  shown.map(alert => (
                    <AlertNotice
                      key={alert.id}
                      alert={alert}
                      onWithdraw={posts ? withdraw.run : undefined}
                    />
                  ))
                ) : (
                  <Text c="dimmed">{t('nothingYet')}</Text>
                )
              }
            </Loaded>
          </Card>
          {posts && (
            <Card title={t('safety.title')}>
              <Form form={form} submitLabel={t('safety.post')} onSubmit={post}>
                <FormText
                  control={form.control}
                  name="summary"
                  label={t('safety.summary')}
                  placeholder={t('safety.example')}
                  rows={3}
                />
                <FormRadios
                  control={form.control}
                  name="severity"
                  label={t('safety.level')}
                  description={reach}
                  options={severities}
                />
              </Form>
            </Card>
          )}
        </Stack>
        <MorningCheck />
      </SimpleGrid>
    </Page>
  );
};

export default WeatherPage;
