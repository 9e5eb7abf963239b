import {Select, type ComboboxItem, type OptionsFilter, type SelectProps} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {matchesSearch} from '../../../domain/core/text';

const MOST_SHOWN = 30;

/** A select for a list of any length. It draws the first matches of what is typed, accents aside. */
const Picker = (props: SelectProps): ReactNode => {
  const {t} = useTranslation();
  const firstMatches: OptionsFilter = ({options, search}) => {
    const all = options as ComboboxItem[];
    const matches = search ? all.filter(({label}) => matchesSearch(label, search)) : all;
    const more = matches.length - MOST_SHOWN;
    const rest = {value: ':more', label: t('searchForMore', {more}), disabled: true};
    return more > 0 ? [...matches.slice(0, MOST_SHOWN), rest] : matches;
  };
  return (
    <Select
      searchable
      selectFirstOptionOnChange
      openOnFocus={false}
      allowDeselect={false}
      filter={firstMatches}
      nothingFoundMessage={t(props.data?.length ? 'noMatches' : 'nothingToChoose')}
      clearButtonProps={{'aria-label': t('remove'), 'aria-hidden': false, tabIndex: 0}}
      onFocus={({target}) => target.select()}
      {...props}
      comboboxProps={{keepMounted: false, shadow: 'md', ...props.comboboxProps}}
    />
  );
};

export default Picker;
