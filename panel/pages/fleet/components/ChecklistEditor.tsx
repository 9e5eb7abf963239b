import {Button, Group, Stack, Text, TextInput} from '@mantine/core';
import type {ReactNode} from 'react';
import {useFieldArray, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {IoAdd, IoArrowDown, IoArrowUp, IoTrashOutline} from 'react-icons/io5';
import {v4 as newUuid} from 'uuid';
import {saveChecklist} from '../../../../domain/fleet/callables';
import {
  isStandardKey,
  MAX_CHECKLIST_ITEMS,
  STANDARD_CHECKLIST,
  type ChecklistItem,
} from '../../../../domain/fleet/checklist';
import {useFeedback} from '../../../../src/context/FeedbackContext';
import {useCall} from '../../../../src/hooks/data/useCall';
import {useItemName} from '../../../../src/hooks/fleet/useItemName';
import {useSchemaForm} from '../../../../src/hooks/useSchemaForm';
import {Card, Form, FormCheckbox, FormValue, IconButton, Status} from '../../../components';
import {useDiscardGuard} from '../../../hooks/useDiscardGuard';
import {useFollowSaved} from '../../../hooks/useFollowSaved';

const ChecklistEditor = ({saved}: {saved: ChecklistItem[]}): ReactNode => {
  const {t} = useTranslation(['fleet', 'inspection', 'common']);
  const {toast} = useFeedback();
  const call = useCall();
  const nameOf = useItemName();
  const form = useSchemaForm(saveChecklist.input, {items: saved});
  const {control, formState} = form;
  const undo = useDiscardGuard(formState.isDirty, () => form.reset({items: saved}));
  useFollowSaved(form, {items: saved});
  const {fields, append, remove, swap} = useFieldArray({control, name: 'items'});
  const items = useWatch({control, name: 'items'});
  const room = MAX_CHECKLIST_ITEMS - fields.length;
  const dropped = STANDARD_CHECKLIST.filter(({key}) => !fields.some(field => field.key === key));

  const tools = (index: number) =>
    [
      [IoArrowUp, t('checklist.up'), index === 0, () => swap(index, index - 1)],
      [IoArrowDown, t('checklist.down'), index === fields.length - 1, () => swap(index, index + 1)],
      [IoTrashOutline, t('common:remove'), fields.length === 1, () => remove(index)],
    ] as const;

  return (
    <Card
      title={t('checklist.count', {count: fields.length, max: MAX_CHECKLIST_ITEMS})}
      aside={formState.isDirty && <Status tone="caution" label={t('checklist.unsaved')} />}>
      <Form
        form={form}
        onCancel={formState.isDirty ? undo : undefined}
        onSubmit={async input => {
          await call(saveChecklist, input);
          form.reset(input);
          toast(t('common:saved'));
        }}>
        <Stack gap={0}>
          {fields.map((field, index) => {
            const name = nameOf(items[index] ?? field);
            return (
              <Group
                key={field.id}
                role="group"
                aria-label={name}
                py={6}
                gap={6}
                style={{borderBottom: '1px solid var(--divider)'}}>
                {isStandardKey(field.key) ? (
                  <Text size="sm" fw={600} flex="100 1 240px">
                    {name}
                  </Text>
                ) : (
                  <FormValue control={control} name={`items.${index}.label`}>
                    {bound => (
                      <TextInput
                        {...bound}
                        flex="100 1 240px"
                        autoFocus={field.label === ''}
                        aria-label={t('checklist.itemName')}
                        placeholder={t('checklist.itemName')}
                      />
                    )}
                  </FormValue>
                )}
                <FormCheckbox
                  control={control}
                  name={`items.${index}.critical`}
                  flex="auto"
                  mx={{xs: 'md'}}
                  color="danger"
                  label={t('inspection:checklist.critical')}
                />
                {tools(index).map(([Icon, label, disabled, onClick]) => (
                  <IconButton
                    key={label}
                    variant="default"
                    Icon={Icon}
                    label={label}
                    disabled={disabled}
                    onClick={onClick}
                  />
                ))}
              </Group>
            );
          })}
        </Stack>
        <Group gap="xs">
          <Button
            variant="light"
            leftSection={<IoAdd aria-hidden />}
            disabled={room === 0}
            onClick={() => append({key: newUuid(), label: '', critical: false})}>
            {t('checklist.add')}
          </Button>
          {dropped.length > 0 && dropped.length <= room && (
            <Button variant="subtle" onClick={() => append(dropped)}>
              {t('checklist.restore')}
            </Button>
          )}
        </Group>
      </Form>
    </Card>
  );
};

export default ChecklistEditor;
