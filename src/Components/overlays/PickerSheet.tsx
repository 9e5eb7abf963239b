import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import {matchesSearch} from '../../../domain/core/text';
import {useAction} from '../../hooks/useAction';
import {useColors} from '../../hooks/useColors';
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

interface Props<Value extends string> extends Choice<Value> {
  /** The sheet stays until this settles, since iOS drops a dialog that opens as a sheet closes. */
  onChange(value: Value): void | Promise<void>;
  onClose(): void;
  /** Shown while there are no options, to say why. */
  empty?: ReactNode;
}

const remark = (text: string): ReactNode => (
  <Text color="secondary" center>
    {text}
  </Text>
);

const PickerSheet = <Value extends string>({
  label,
  options,
  value,
  onChange,
  onClose,
  empty,
}: Props<Value>): ReactNode => {
  const {t} = useTranslation();
  const [search, setSearch] = useState('');
  const colors = useColors();
  const [tapped, setTapped] = useState<Value>();
  const choose = useAction(async (chosen: Value) => {
    setTapped(chosen);
    await onChange(chosen);
    onClose();
  });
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
                choose.busy && option.value === tapped ? (
                  <ActivityIndicator aria-hidden color={colors.accent} />
                ) : option.value === value ? (
                  <Icon name="radio-button-on" color="accent" />
                ) : (
                  <Icon name="radio-button-off" color="outline" />
                )
              }
              onPress={() => choose.run(option.value)}
            />
          ))}
        </Group>
      </Stack>
      {options.length === 0 && (empty ?? remark(t('nothingToChoose')))}
      {options.length > 0 && matches.length === 0 && remark(t('noMatches'))}
      {matches.length > MAX_SHOWN && remark(t('searchForMore', {more: matches.length - MAX_SHOWN}))}
    </Sheet>
  );
};

export default PickerSheet;
