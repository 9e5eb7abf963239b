import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {passwordSignInSchema} from '../../domain/access/signIn';
import {useServices} from '../../src/context/ServicesContext';
import {useSchemaForm} from '../../src/hooks/useSchemaForm';
import {signInWithPassword} from '../../src/services/account/signIn';
import {Form, FormText} from '../components';
import Doorway from './Doorway';

const SignInPage = (): ReactNode => {
  const {t} = useTranslation('access');
  const {session} = useServices();
  const form = useSchemaForm(passwordSignInSchema, {email: '', password: ''});
  return (
    <Doorway title={t('signIn.title')} summary={t('signIn.footnote')}>
      <Form
        form={form}
        submitLabel={t('signIn.submit')}
        onSubmit={({email, password}) => signInWithPassword(session, email, password)}>
        <FormText
          control={form.control}
          name="email"
          type="email"
          autoComplete="email"
          label={t('signIn.email')}
        />
        <FormText
          control={form.control}
          name="password"
          type="password"
          autoComplete="current-password"
          label={t('signIn.password')}
        />
      </Form>
    </Doorway>
  );
};

export default SignInPage;
