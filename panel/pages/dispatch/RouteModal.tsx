import {Modal, SimpleGrid, Switch, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Route} from '../../../domain/dispatch/routes';
import {useRouteForm} from '../../../src/hooks/dispatch/useRouteForm';
import {Form, FormText, FormValue, useUnsaved} from '../../components';

interface Props {
  date: string;
  route?: Route;
  onClose(): void;
}

const RouteModal = ({date, route, onClose}: Props): ReactNode => {
  const {t} = useTranslation('dispatch');
  const {form, save} = useRouteForm(date, route);
  const {control} = form;
  const untouched = !form.formState.isDirty;
  useUnsaved(!untouched);
  return (
    <Modal
      opened
      title={route ? t('editNamed', {code: route.code}) : t('titles.addRoute')}
      closeOnClickOutside={untouched}
      closeOnEscape={untouched}
      onClose={onClose}>
      <Form form={form} onSubmit={() => save().then(onClose)} onCancel={onClose}>
        {!route && <FormText control={control} name="code" label={t('fields.code')} />}
        <SimpleGrid cols={2}>
          <FormText control={control} name="stagingLocation" label={t('fields.stagingLocation')} />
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
        <FormValue control={control} name="isExtra">
          {({value, onChange}) => (
            <Switch
              label={t('fields.isExtra')}
              description={t('form.extraHint')}
              checked={value}
              onChange={({target}) => onChange(target.checked)}
            />
          )}
        </FormValue>
      </Form>
    </Modal>
  );
};

export default RouteModal;
