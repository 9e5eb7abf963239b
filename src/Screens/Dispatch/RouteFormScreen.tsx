import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Route} from '../../../domain/dispatch/routes';
import {
  DateField,
  FormScreen,
  FormSwitch,
  FormText,
  FormValue,
  Stack,
  Text,
} from '../../Components';
import {useCompany} from '../../context/CompanyContext';
import {useRouteForm} from '../../hooks/dispatch/useRouteForm';
import {useFormat} from '../../hooks/useFormat';
import type {ScreenProps} from '../../Navigations/area';
import WithRoute from './components/WithRoute';

const RouteForm = ({date, route}: {date: string; route?: Route}): ReactNode => {
  const {t} = useTranslation(['dispatch', 'common']);
  const format = useFormat();
  const {form, save} = useRouteForm(date, route);
  const {control} = form;
  const {can} = useCompany();
  return (
    <FormScreen
      title={t(route ? 'titles.editRoute' : 'titles.addRoute')}
      allowed={can('writeAll', 'dispatch')}
      form={form}
      submitLabel={t('common:save')}
      onSubmit={save}>
      <Stack gap={0}>
        {route && <Text variant="title">{route.code}</Text>}
        <Text variant="strong" color="secondary">
          {format.day(date, 'long')}
        </Text>
      </Stack>
      {!route && (
        <FormText
          control={control}
          name="code"
          label={t('fields.code')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <FormSwitch
        control={control}
        name="isExtra"
        title={t('fields.isExtra')}
        subtitle={t('form.extraHint')}
      />
      <Stack row align="flex-start" gap={12}>
        <Stack grow>
          <FormText
            control={control}
            name="stagingLocation"
            label={t('fields.stagingLocation')}
            autoCapitalize="characters"
            autoCorrect={false}
          />
        </Stack>
        <Stack grow>
          <FormText
            control={control}
            name="packageCount"
            label={t('fields.packageCount')}
            inputMode="numeric"
          />
        </Stack>
      </Stack>
      <Stack gap={6}>
        <Stack row align="flex-start" gap={12}>
          {(['departureTime', 'standUpTime'] as const).map(name => (
            <Stack key={name} grow>
              <FormValue control={control} name={name}>
                {bound => <DateField mode="time" label={t(`fields.${name}`)} {...bound} />}
              </FormValue>
            </Stack>
          ))}
        </Stack>
        <Text variant="caption">{t('form.standUpHint')}</Text>
      </Stack>
      <FormText
        control={control}
        name="serviceType"
        label={t('fields.serviceType')}
        hint={t('form.typeHint')}
      />
    </FormScreen>
  );
};

const RouteFormScreen = ({
  route: {
    params: {date, routeId},
  },
}: ScreenProps<'RouteForm'>): ReactNode =>
  routeId ? (
    <WithRoute date={date} routeId={routeId}>
      {({route}) => <RouteForm date={date} route={route} />}
    </WithRoute>
  ) : (
    <RouteForm date={date} />
  );

export default RouteFormScreen;
