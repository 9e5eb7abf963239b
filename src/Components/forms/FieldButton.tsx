import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import Icon, {type IconName} from '../Icon';
import Stack from '../Stack';
import Text from '../Text';
import Touch from '../Touch';
import Field, {useFieldBox, type FieldProps} from './Field';

interface Props extends FieldProps {
  text: string | undefined;
  icon: IconName;
  onPress(): void;
}

/** A field whose value is chosen elsewhere. */
const FieldButton = ({text, icon, onPress, ...field}: Props): ReactNode => {
  const {t} = useTranslation();
  const shown = text ?? t('choose');
  return (
    <Field {...field}>
      <Touch
        aria-label={`${field.label}: ${shown}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={[useFieldBox(field.error), styles.box]}>
        <Stack row>
          <Text variant="message" color={text ? 'text' : 'secondary'} grow>
            {shown}
          </Text>
          <Icon name={icon} size={18} color="secondary" />
        </Stack>
      </Touch>
    </Field>
  );
};

const styles = StyleSheet.create({box: {paddingVertical: 10}});

export default FieldButton;
