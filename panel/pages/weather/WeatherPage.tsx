import {Alert, Button, Group, Radio, SimpleGrid, Stack, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {WeatherAlert} from '../../../domain/weather/alerts';
import {useCompany} from '../../../src/context/CompanyContext';
import {useAlerts} from '../../../src/hooks/weather/useAlerts';
import {useAlertText} from '../../../src/hooks/weather/useAlertText';
import {useSafetyAlerts} from '../../../src/hooks/weather/useSafetyAlerts';
import {Card, Form, FormText, FormValue, Loaded, Page, useUnsaved} from '../../components';
import MorningCheck from './MorningCheck';

const WeatherPage = (): ReactNode => {
  const {t} = useTranslation('weather');
  const {can, today} = useCompany();
  const alerts = useAlerts(today);
  const alertText = useAlertText();
  const {form, severities, reach, post, withdraw} = useSafetyAlerts();
  useUnsaved(form.formState.isDirty);
  const posts = can('writeAll', 'dispatch');

  function show(alert: WeatherAlert): ReactNode {
    const {title, lines, tone} = alertText(alert);
    const problem = alert.outlook?.problem;
    return (
      <Alert key={alert.id} color={tone} title={title} style={{whiteSpace: 'pre-line'}}>
        <Stack gap="xs" align="flex-start">
          <Text size="sm">{lines.join('\n')}</Text>
          {problem && (
            <Text size="sm" fw={600}>
              {t(`problems.${problem}`)}
            </Text>
          )}
          {posts && !alert.outlook && (
            <Button variant="default" size="xs" onClick={() => withdraw.run(alert.id)}>
              {t('safety.withdraw')}
            </Button>
          )}
        </Stack>
      </Alert>
    );
  }

  return (
    <Page title={t('titles.weather')} summary={t('summary')}>
      <SimpleGrid cols={{base: 1, md: 2}} style={{alignItems: 'start'}}>
        <Stack>
          <Card title={t('onToday')}>
            <Loaded source={alerts}>
              {shown =>
                shown.length > 0 ? shown.map(show) : <Text c="dimmed">{t('nothingYet')}</Text>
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
                <FormValue control={form.control} name="severity">
                  {bound => (
                    <Radio.Group {...bound} label={t('safety.level')} description={reach}>
                      <Group mt="xs">
                        {severities.map(option => (
                          <Radio key={option.value} {...option} />
                        ))}
                      </Group>
                    </Radio.Group>
                  )}
                </FormValue>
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
