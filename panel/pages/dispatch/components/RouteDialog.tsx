import {SimpleGrid, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Route} from '../../../../domain/dispatch/routes';
import {useRouteForm} from '../../../../src/hooks/dispatch/useRouteForm';
import {FormCheckbox, FormDialog, FormText} from '../../../components';

interface Props {
  date: string;
  route?: Route;
  onClose(): void;
}

const RouteDialog = ({date, route, onClose}: Props): ReactNode => {
  const {t} = useTranslation('dispatch');
  const {form, save} = useRouteForm(date, route);
  const {control} = form;
  return (
    <FormDialog
      title={route ? t('editNamed', {code: route.code}) : t('titles.addRoute')}
      form={form}
      onSubmit={() => save().then(onClose)}
      onClose={onClose}>
      {!route && <FormText data-autofocus control={control} name="code" label={t('fields.code')} />}
      <SimpleGrid minColWidth={140}>
        <FormText
          data-autofocus
          control={control}
          name="stagingLocation"
          label={t('fields.stagingLocation')}
        />
        <FormText control={control} name="packageCount" label={t('fields.packageCount')} />
        <FormText
          control={control}
          name="departureTime"
          type="time"
          label={t('fields.departureTime')}
        />
        <FormText
          control={control}
          name="standUpTime"
          type="time"
          label={t('fields.standUpTime')}
        />
      </SimpleGrid>
      <Text size="xs" c="dimmed" mt={-8}>
        {t('form.standUpHint')}
      </Text>
      <FormText
        control={control}
        name="serviceType"
        label={t('fields.serviceType')}
        description={t('form.typeHint')}
      />
      <FormCheckbox
        control={control}
        name="isExtra"
        label={t('fields.isExtra')}
        description={t('form.extraHint')}
      />
    </FormDialog>
  );
};

export default RouteDialog;
