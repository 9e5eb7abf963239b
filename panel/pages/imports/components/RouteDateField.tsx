import {Button, Group, Text, TextInput} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {addDays} from '../../../../domain/core/time';
import type {RoutesDetails} from '../../../../domain/imports/routes/routesFile';
import {useCompany} from '../../../../src/context/CompanyContext';
import {useFormat} from '../../../../src/hooks/useFormat';
import {Status} from '../../../components';

interface Props {
  details: RoutesDetails;
  typed: string;
  /** What is typed, if that is a whole date. */
  date: string | undefined;
  onChange(typed: string): void;
}

const RouteDateField = ({details, typed, date, onChange}: Props): ReactNode => {
  const {t} = useTranslation(['imports', 'common']);
  const {today} = useCompany();
  const format = useFormat();
  const shortcuts = {[today]: t('common:today'), [addDays(today, 1)]: t('routes.tomorrow')};
  return (
    <div>
      <Group align="flex-end" gap="xs">
        <TextInput
          type="date"
          label={t('routes.date')}
          value={typed}
          error={!date}
          onChange={event => onChange(event.currentTarget.value)}
          w={{base: '100%', xs: 180}}
        />
        {Object.entries(shortcuts).map(([day, label]) => (
          <Button
            key={day}
            variant={day === date ? 'light' : 'default'}
            aria-pressed={day === date}
            onClick={() => onChange(day)}>
            {label}
          </Button>
        ))}
        {date && date < today && (
          <Group h={36}>
            <Status tone="caution" label={t('routes.pastDate')} />
          </Group>
        )}
      </Group>
      <Text fz={13} c={date ? 'dimmed' : 'danger'} mt={6}>
        {!date && `${t('routes.chooseDate')} `}
        {details.date
          ? t(`routes.${details.source}.dated`, {date: format.day(details.date, 'withYear')})
          : t(`routes.${details.source}.undated`)}
      </Text>
    </div>
  );
};

export default RouteDateField;
