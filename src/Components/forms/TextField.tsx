import type {ComponentProps, ReactNode} from 'react';
import {StyleSheet, TextInput} from 'react-native';
import {fonts} from '../../constant/fonts';
import {useColors} from '../../hooks/useColors';
import Field, {useFieldBox, type FieldProps} from './Field';

export type TextFieldProps = FieldProps & ComponentProps<typeof TextInput>;

const TextField = ({label, hint, error, ...input}: TextFieldProps): ReactNode => {
  const colors = useColors();
  const box = useFieldBox(error);
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.secondary}
        // iOS keeps the caret above the keyboard only in a field that grows rather than scrolls.
        scrollEnabled={false}
        {...input}
        style={[box, styles.input, {color: colors.text}, input.multiline && styles.lines]}
      />
    </Field>
  );
};

const styles = StyleSheet.create({
  input: {fontFamily: fonts.medium, fontSize: 15},
  lines: {minHeight: 104, paddingTop: 12, paddingBottom: 12, textAlignVertical: 'top'},
});

export default TextField;
