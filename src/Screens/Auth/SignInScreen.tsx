import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {passwordSignInSchema} from '../../../domain/access/signIn';
import {Banner, Button, FormText, Logo, Screen, Stack, Text} from '../../Components';
import {useServices} from '../../context/ServicesContext';
import {useAction} from '../../hooks/useAction';
import {useSchemaForm} from '../../hooks/useSchemaForm';
import {signInWithPassword} from '../../services/account/signIn';

const SignInScreen = (): ReactNode => {
  const {t} = useTranslation('access');
  const {session} = useServices();
  const {control, handleSubmit} = useSchemaForm(passwordSignInSchema, {email: '', password: ''});
  const signIn = useAction(
    () => handleSubmit(({email, password}) => signInWithPassword(session, email, password))(),
    {inline: true},
  );
  return (
    <Screen>
      <Stack grow justify="center" gap={16}>
        <Logo />
        <Text variant="headline" role="heading">
          {t('signIn.title')}
        </Text>
        <FormText
          control={control}
          name="email"
          label={t('signIn.email')}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
        />
        <FormText
          control={control}
          name="password"
          label={t('signIn.password')}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="current-password"
          onSubmitEditing={signIn.run}
        />
        <Banner tone="danger" message={signIn.error} />
        <Button label={t('signIn.submit')} busy={signIn.busy} onPress={signIn.run} />
        <Text variant="caption" center>
          {t('signIn.footnote')}
        </Text>
      </Stack>
    </Screen>
  );
};

export default SignInScreen;
