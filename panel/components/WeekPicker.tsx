import {ActionIcon, Button, Group, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoChevronBack, IoChevronForward} from 'react-icons/io5';
import {addDays, weekStartOf} from '../../domain/core/time';
import {useCompany} from '../../src/context/CompanyContext';
import {useFormat} from '../../src/hooks/useFormat';

/** `value` is the week's first day. */
const WeekPicker = ({
  value,
  onChange,
}: {
  value: string;
  onChange(weekStart: string): void;
}): ReactNode => {
  const {t} = useTranslation();
  const {org, today} = useCompany();
  const format = useFormat();
  return (
    <Group gap="xs">
      <ActionIcon
        variant="default"
        size={36}
        aria-label={t('panel.previousWeek')}
        onClick={() => onChange(addDays(value, -7))}>
        <IoChevronBack />
      </ActionIcon>
      <Text fw={700} miw={180} ta="center" aria-live="polite">
        {format.day(value, 'date')} – {format.day(addDays(value, 6), 'withYear')}
      </Text>
      <ActionIcon
        variant="default"
        size={36}
        aria-label={t('panel.nextWeek')}
        onClick={() => onChange(addDays(value, 7))}>
        <IoChevronForward />
      </ActionIcon>
      <Button variant="subtle" onClick={() => onChange(weekStartOf(today, org.weekStart))}>
        {t('panel.thisWeek')}
      </Button>
    </Group>
  );
};

export default WeekPicker;
