import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {matchesSearch} from '../../../domain/core/text';
import type {Choice} from '../forms/Chips';
import SearchField from '../forms/SearchField';
import Group from '../Group';
import Icon from '../Icon';
import Row from '../Row';
import Stack from '../Stack';
import Text from '../Text';
import Sheet from './Sheet';

const SEARCH_FROM = 9;
/** Past this, typing is quicker than scrolling, and the sheet opens at once at any size. */
const MAX_SHOWN = 25;

const PickerSheet = <Value extends string>({
  label,
  options,
  value,
  onChange,
  onClose,
}: Choice<Value> & {onClose(): void}): ReactNode => {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const matches = search
    ? options.filter(option => matchesSearch(`${option.label} ${option.detail ?? ''}`, search))
    : options;
  return (
    <Sheet title={label} onClose={onClose}>
      {options.length >= SEARCH_FROM && (
        <SearchField label={t('search')} value={search} onChange={setSearch} />
      )}
      <Stack role="radiogroup" aria-label={label}>
        <Group>
          {matches.slice(0, MAX_SHOWN).map(option => (
            <Row
              key={option.value}
              role="radio"
              aria-checked={option.value === value}
              title={option.label}
              subtitle={option.detail}
              trailing={
                option.value === value ? (
                  <Icon name="radio-button-on" color="accent" />
                ) : (
                  <Icon name="radio-button-off" color="outline" />
                )
              }
              onPress={() => {
                onClose();
                onChange(option.value);
              }}
            />
          ))}
        </Group>
      </Stack>
      {matches.length === 0 && (
        <Text color="secondary" center>
          {t(search ? 'noMatches' : 'nothingToChoose')}
        </Text>
      )}
      {matches.length > MAX_SHOWN && (
        <Text variant="secondary" center>
          {t('searchForMore', {more: matches.length - MAX_SHOWN})}
        </Text>
      )}
    </Sheet>
  );
};

export default PickerSheet;
