import type {ReactNode} from 'react';
import {useFormState, type FieldValues, type UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {Resource} from '../../../../domain/access/permissions';
import {
  Banner,
  Button,
  Card,
  Denied,
  IconTile,
  Screen,
  Stack,
  Text,
  type IconName,
} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useAction} from '../../../hooks/useAction';
import {useLeaveGuard} from '../../../hooks/useLeaveGuard';

interface Props<Values extends FieldValues> {
  /** Its group in the wording. */
  name: 'composer' | 'award';
  resource: Resource;
  icon: IconName;
  form: UseFormReturn<Values, unknown, Values>;
  send(values: Values): Promise<void>;
  children: ReactNode;
}

/** A screen that sends one thing to one driver, and then closes. */
const SendingForm = <Values extends FieldValues>({
  name,
  resource,
  icon,
  form,
  send,
  children,
}: Props<Values>): ReactNode => {
  const {t} = useTranslation('scores');
  const allowed = useCompany().can('writeAll', resource);
  const leave = useLeaveGuard(useFormState({control: form.control}).isDirty);
  const submit = useAction(() => form.handleSubmit(values => send(values).then(leave))(), {
    inline: true,
  });
  return (
    <Screen
      title={t(`${name}.title`)}
      footer={
        allowed && (
          <>
            <Banner tone="danger" message={submit.error} />
            <Button label={t(`${name}.submit`)} busy={submit.busy} onPress={submit.run} />
          </>
        )
      }>
      {allowed ? (
        <Card>
          <Stack gap={16}>
            <Stack row gap={12}>
              <IconTile icon={icon} size={44} square />
              <Text variant="secondary" grow>
                {t(`${name}.explanation`)}
              </Text>
            </Stack>
            {children}
          </Stack>
        </Card>
      ) : (
        <Denied />
      )}
    </Screen>
  );
};

export default SendingForm;
