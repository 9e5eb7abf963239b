import {TextInput} from '@mantine/core';
import {startTransition, type ReactNode} from 'react';
import {IoSearchOutline} from 'react-icons/io5';

interface Props {
  label: string;
  search: string;
  onSearch(search: string): void;
}

/** Holds its own text, so that typing never waits for a long list to follow. */
const SearchField = ({label, search, onSearch}: Props): ReactNode => (
  <TextInput
    type="search"
    flex="1 1 180px"
    maw={{xs: 300}}
    ml="auto"
    aria-label={label}
    placeholder={label}
    leftSection={<IoSearchOutline aria-hidden />}
    defaultValue={search}
    onChange={({target}) => startTransition(() => onSearch(target.value))}
  />
);

export default SearchField;
