import {TextInput} from '@mantine/core';
import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useCompany} from '../../../src/context/CompanyContext';
import Stepper, {type DateChoice} from './Stepper';

const DayPicker = (day: DateChoice): ReactNode => {
  const {t} = useTranslation(['dispatch', 'common']);
  // A date is typed a digit at a time, and passes through years such as 0002 on the way.
  const [unfinished, setUnfinished] = useState<string>();
  return (
    <Stepper
      {...day}
      days={1}
      home={useCompany().today}
      labels={{previous: t('day.previous'), next: t('day.next'), home: t('common:today')}}>
      <TextInput
        type="date"
        required
        flex="auto"
        min="2000-01-01"
        max="2099-12-31"
        aria-label={t('day.label')}
        value={unfinished ?? day.value}
        onBlur={() => setUnfinished(undefined)}
        onChange={({target}) => {
          setUnfinished(target.value);
          if (target.validity.valid) day.onChange(target.value);
        }}
      />
    </Stepper>
  );
};

export default DayPicker;
