import {NativeSelect, SimpleGrid, Text} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {mappingSchema, type Mapping} from '../../../../domain/scores/records';

const FIELDS = mappingSchema.keyof().options;

interface Props {
  headers: string[];
  value: Partial<Mapping>;
  onChange(mapping: Partial<Mapping>): void;
}

const ColumnMapper = ({headers, value, onChange}: Props): ReactNode => {
  const {t} = useTranslation(['scores', 'common']);
  const taken = Object.values(value);
  return (
    <>
      <Text size="sm">{t('mapping.explanation')}</Text>
      <SimpleGrid cols={{base: 1, sm: 3, lg: FIELDS.length}}>
        {FIELDS.map(field => (
          <NativeSelect
            key={field}
            label={t(`mapping.fields.${field}`)}
            data={[
              {value: '', label: t('common:choose')},
              ...headers.filter(header => header === value[field] || !taken.includes(header)),
            ]}
            value={value[field] ?? ''}
            onChange={event => onChange({...value, [field]: event.currentTarget.value || null})}
          />
        ))}
      </SimpleGrid>
    </>
  );
};

export default ColumnMapper;
