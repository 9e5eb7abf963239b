import type {ReactNode} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {fonts} from '../../constant/fonts';
import {radius} from '../../constant/measures';
import {useColors} from '../../hooks/useColors';
import Icon from '../Icon';
import Stack from '../Stack';

interface Props {
  label: string;
  value: string;
  autoFocus?: boolean;
  onChange(value: string): void;
}

const SearchField = ({label, value, autoFocus, onChange}: Props): ReactNode => {
  const colors = useColors();
  return (
    <Stack row style={[styles.box, {backgroundColor: colors.inset, borderColor: colors.divider}]}>
      <Icon name="search-outline" size={18} color="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        value={value}
        onChangeText={onChange}
        autoFocus={autoFocus}
        autoCorrect={false}
        enterKeyHint="search"
        clearButtonMode="while-editing"
        style={[styles.input, {color: colors.text}]}
      />
    </Stack>
  );
};

const styles = StyleSheet.create({
  box: {paddingLeft: 12, borderWidth: 1, borderRadius: radius.control},
  input: {flex: 1, minWidth: 0, minHeight: 46, fontFamily: fonts.medium, fontSize: 14},
});

export default SearchField;
