import {ActionIcon, Button, Group, TextInput} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {IoChevronBack, IoChevronForward} from 'react-icons/io5';
import {addDays} from '../../../domain/core/time';
import {useCompany} from '../../../src/context/CompanyContext';

const DayPicker = ({value, onChange}: {value: string; onChange(date: string): void}): ReactNode => {
  const {t} = useTranslation(['dispatch', 'common']);
  const {today} = useCompany();
  // A date is typed a digit at a time, and passes through years such as 0002 on the way.
  const [unfinished, setUnfinished] = useState<string>();
  return (
    <Group gap="xs">
      <ActionIcon
        variant="default"
        size={36}
        aria-label={t('day.previous')}
        onClick={() => onChange(addDays(value, -1))}>
        <IoChevronBack />
      </ActionIcon>
      <TextInput
        type="date"
        required
        min="2000-01-01"
        max="2099-12-31"
        aria-label={t('day.label')}
        value={unfinished ?? value}
        onBlur={() => setUnfinished(undefined)}
        onChange={({target}) => {
          setUnfinished(target.value);
          if (target.validity.valid) onChange(target.value);
        }}
      />
      <ActionIcon
        variant="default"
        size={36}
        aria-label={t('day.next')}
        onClick={() => onChange(addDays(value, 1))}>
        <IoChevronForward />
      </ActionIcon>
      <Button variant="subtle" onClick={() => onChange(today)}>
        {t('common:today')}
      </Button>
    </Group>
  );
};

export default DayPicker;
