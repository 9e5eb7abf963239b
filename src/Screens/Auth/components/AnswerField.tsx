import {useState, type ReactNode} from 'react';
import type {Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type TextInputProps} from 'react-native';
import {FormText, IconButton, Stack} from '../../../Components';
import type {Answers, FieldName} from '../../../hooks/account/signInSteps';

const INPUTS: Record<FieldName, TextInputProps> = {
  email: {inputMode: 'email', autoComplete: 'username'},
  password: {secureTextEntry: true, autoComplete: 'current-password'},
  newPassword: {secureTextEntry: true, autoComplete: 'new-password'},
  recoveryCode: {autoCapitalize: 'characters', autoComplete: 'off', placeholder: 'XXXXX-XXXXX'},
};

interface Props {
  control: Control<Answers>;
  name: FieldName;
  autoFocus: boolean;
  onSubmitEditing(): void;
}

const AnswerField = (props: Props): ReactNode => {
  const {t} = useTranslation('access');
  const [revealed, setRevealed] = useState(false);
  const {secureTextEntry: secret, ...input} = INPUTS[props.name];
  return (
    <Stack row align="flex-start">
      <View style={styles.field}>
        <FormText
          label={t(`signIn.${props.name}`)}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          secureTextEntry={secret && !revealed}
          {...input}
          {...props}
        />
      </View>
      {secret && (
        <IconButton
          icon={revealed ? 'eye-off-outline' : 'eye-outline'}
          fill="neutralTint"
          label={t(revealed ? 'signIn.conceal' : 'signIn.reveal')}
          onPress={() => setRevealed(!revealed)}
          style={styles.belowLabel}
        />
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({field: {flex: 1}, belowLabel: {marginTop: 28}});

export default AnswerField;
