import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {saveGroup} from '../../../../domain/chat/callables';
import type {Channel} from '../../../../domain/chat/channels';
import {Banner, Button, FormText, Screen, Section, Text} from '../../../Components';
import {useCompany} from '../../../context/CompanyContext';
import {useCall} from '../../../hooks/data/useCall';
import {useAction} from '../../../hooks/useAction';
import {useLeaveGuard} from '../../../hooks/useLeaveGuard';
import {useFormField, useSchemaForm} from '../../../hooks/useSchemaForm';
import {useNavigate} from '../../../Navigations/useNavigate';
import PeopleList from './PeopleList';

const GroupForm = ({group}: {group?: Channel}): ReactNode => {
  const {t} = useTranslation(['chat', 'common']);
  const {me} = useCompany();
  const call = useCall();
  const navigate = useNavigate();
  const {control, handleSubmit, formState} = useSchemaForm(saveGroup.input, {
    channelId: group?.id ?? null,
    name: group?.name ?? '',
    memberIds: group?.memberIds.filter(memberId => memberId !== me.id) ?? [],
  });
  const {field, error} = useFormField({control, name: 'memberIds'});
  const chosenIds = field.value as string[];
  const leave = useLeaveGuard(formState.isDirty);
  const save = useAction(
    handleSubmit(async values => {
      const saved = await call(saveGroup, values);
      leave();
      if (!group) navigate.to('Thread', saved);
    }),
    {inline: true},
  );
  return (
    <Screen
      title={t(group ? 'group.edit' : 'group.new')}
      scroll={false}
      footer={
        <>
          <Banner tone="danger" message={error ?? save.error} />
          <Button
            label={t(group ? 'common:save' : 'group.create')}
            busy={save.busy}
            onPress={save.run}
          />
        </>
      }>
      <PeopleList
        header={
          <>
            <FormText control={control} name="name" label={t('group.name')} />
            <Section
              title={t('group.members')}
              aside={
                <Text variant="secondary">{t('group.chosen', {others: chosenIds.length})}</Text>
              }
            />
          </>
        }
        chosenIds={chosenIds}
        onPress={({id}) =>
          field.onChange(
            chosenIds.includes(id) ? chosenIds.filter(other => other !== id) : [...chosenIds, id],
          )
        }
      />
    </Screen>
  );
};

export default GroupForm;
