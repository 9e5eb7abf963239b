import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {TOTP_DIGITS} from '../../domain/access/signIn';
import {useSchemaForm} from '../../src/hooks/useSchemaForm';
import {Form, FormText} from '../components';

const codeSchema = z.object({code: z.string().trim().length(TOTP_DIGITS)});

const CodeForm = ({onCode}: {onCode(code: string): Promise<void>}): ReactNode => {
  const {t} = useTranslation('access');
  const form = useSchemaForm(codeSchema, {code: ''});
  return (
    <Form form={form} submitLabel={t('twoFactor.verify')} onSubmit={({code}) => onCode(code)}>
      <FormText
        control={form.control}
        name="code"
        autoComplete="one-time-code"
        label={t('twoFactor.code')}
      />
    </Form>
  );
};

export default CodeForm;
