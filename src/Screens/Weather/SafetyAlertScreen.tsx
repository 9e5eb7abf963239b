import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Banner,
  Button,
  ChipsField,
  Denied,
  FormCard,
  FormText,
  FormValue,
  Loaded,
  Screen,
  Section,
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
      <FormCard icon="megaphone-outline" tone="caution" title={t('safety.title')}>
        <FormText
          control={form.control}
          name="summary"
          label={t('safety.summary')}
          placeholder={t('safety.example')}
          multiline
        />
        <FormValue control={form.control} name="severity">
          {bound => (
            <ChipsField {...bound} label={t('safety.level')} hint={reach} options={severities} />
          )}
        </FormValue>
        <Banner tone="danger" message={submit.error} />
        <Button label={t('safety.post')} busy={submit.busy} onPress={submit.run} />
      </FormCard>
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
