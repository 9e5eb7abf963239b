import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  Card,
  Chips,
  Denied,
  Field,
  FormText,
  FormValue,
  IconTile,
  Loaded,
  Screen,
  Section,
  Stack,
  Text,
} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useAction} from '../../hooks/useAction';
import {useLeaveGuard} from '../../hooks/useLeaveGuard';
import {useAlerts} from '../../hooks/weather/useAlerts';
import {useSafetyAlerts} from '../../hooks/weather/useSafetyAlerts';
import AlertBanner from './components/AlertBanner';

const SafetyAlertScreen = (): ReactNode => {
  const {t} = useTranslation('weather');
  const {can, today} = useCompany();
  const alerts = useAlerts(today);
  const {form, severities, reach, post, withdraw} = useSafetyAlerts();
  const submit = useAction(() => form.handleSubmit(post)(), {inline: true});
  useLeaveGuard(form.watch('summary') !== '');

  if (!can('writeAll', 'dispatch')) {
    return (
      <Screen title={t('titles.weather')}>
        <Denied />
      </Screen>
    );
  }
  return (
    <Screen title={t('titles.weather')}>
      <Card>
        <Stack row gap={10}>
          <IconTile icon="megaphone-outline" tone="caution" square />
          <Text variant="section" role="heading" aria-level={2}>
            {t('safety.title')}
          </Text>
        </Stack>
        <FormText
          control={form.control}
          name="summary"
          label={t('safety.summary')}
          placeholder={t('safety.example')}
          multiline
        />
        <Field label={t('safety.level')} hint={reach}>
          <FormValue control={form.control} name="severity">
            {bound => <Chips {...bound} label={t('safety.level')} options={severities} wrap />}
          </FormValue>
        </Field>
        <Banner tone="danger" message={submit.error} />
        <Button label={t('safety.post')} busy={submit.busy} onPress={submit.run} />
      </Card>
      <Section title={t('onToday')}>
        <Loaded source={alerts}>
          {shown =>
            shown.length === 0 ? (
              <Text color="secondary">{t('nothingYet')}</Text>
            ) : (
              shown.map(alert => (
                <AlertBanner
                  key={alert.id}
                  alert={alert}
                  action={
                    alert.outlook
                      ? undefined
                      : {label: t('safety.withdraw'), onPress: () => withdraw.run(alert.id)}
                  }
                />
              ))
            )
          }
        </Loaded>
      </Section>
    </Screen>
  );
};

export default SafetyAlertScreen;
