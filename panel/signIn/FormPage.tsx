import {Anchor, Divider, PasswordInput, Stack, TextInput} from '@mantine/core';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {useSignInForm} from '../../src/hooks/account/useSignInForm';
import type {FormPrompt} from '../../src/services/account/prompt';
import {Form, FormValue} from '../components';
import Doorway from './Doorway';

const INPUTS = {
  email: {Input: TextInput, autoComplete: 'username'},
  password: {Input: PasswordInput, autoComplete: 'current-password'},
  newPassword: {Input: PasswordInput, autoComplete: 'new-password'},
  recoveryCode: {Input: TextInput, autoComplete: 'off'},
};

const FormPage = ({prompt}: {prompt: FormPrompt}): ReactNode => {
  const {t} = useTranslation('access');
  const {title, message, fields, form, submit, submitLabel, ways} = useSignInForm(prompt, 'panel');
  return (
    <Doorway title={title} summary={message}>
      <Form wide form={form} submitLabel={submitLabel} onSubmit={submit}>
        {/* Tells a password manager whose password this is. */}
        {!fields.includes('email') && (
          <input hidden readOnly autoComplete="username" value={prompt.email} />
        )}
        {fields.map((name, index) => {
          const {Input, autoComplete} = INPUTS[name];
          return (
            <FormValue key={name} control={form.control} name={name}>
              {bound => (
                <Input
                  {...bound}
                  size="md"
                  label={t(`signIn.${name}`)}
                  autoComplete={autoComplete}
                  autoFocus={index === 0}
                />
              )}
            </FormValue>
          );
        })}
      </Form>
      {ways.length > 0 && (
        <Stack gap="sm" align="flex-start">
          <Divider w="100%" />
          {ways.map(({label, busy, onPress}) => (
            <Anchor
              key={label}
              component="button"
              size="sm"
              fw={600}
              disabled={busy}
              onClick={onPress}>
              {label}
            </Anchor>
          ))}
        </Stack>
      )}
    </Doorway>
  );
};

export default FormPage;
