import {useState} from 'react';
import type {UseFormReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import {
  email,
  MIN_PASSWORD_LENGTH,
  newPassword,
  password,
  recoveryCode,
} from '../../../domain/access/signIn';
import {useFeedback} from '../../context/FeedbackContext';
import {useServices} from '../../context/ServicesContext';
import {sendMail, type Program} from '../../services/account/mail';
import type {FormPrompt} from '../../services/account/prompt';
import {useAction} from '../useAction';
import {useSchemaForm} from '../useSchemaForm';
import {signInStep, type Answers, type FieldName} from './signInSteps';

const RULES = {email, password, newPassword, recoveryCode};

function schemaAsking(fields: FieldName[]): z.ZodType<Answers, Answers> {
  const rule = (name: FieldName): z.ZodType<string, string> =>
    fields.includes(name) ? RULES[name] : z.string();
  return z.object({
    email: rule('email'),
    password: rule('password'),
    newPassword: rule('newPassword'),
    recoveryCode: rule('recoveryCode'),
  });
}

interface SignInForm {
  title: string;
  message: string;
  submitLabel: string;
  fields: FieldName[];
  form: UseFormReturn<Answers>;
  submit(answers: Answers): Promise<unknown>;
  ways: {label: string; busy: boolean; onPress(): void}[];
}

/** One plain step of signing in, for the phone or the panel to draw. Key its component by the step. */
export function useSignInForm(prompt: FormPrompt, opens: Program): SignInForm {
  const {t, i18n} = useTranslation('access');
  const services = useServices();
  const {toast} = useFeedback();
  const address = prompt.email ?? '';
  const {fields, submit, ways} = signInStep(prompt, services, async kind => {
    await sendMail(services, {kind, email: address, language: i18n.language, opens});
    if (prompt.step === `${kind}Sent`) toast(t('signIn.sentAgain'));
    else services.session.prompt.set({step: `${kind}Sent`, email: address});
  });
  const form = useSchemaForm(schemaAsking(fields), {
    email: address,
    password: '',
    newPassword: '',
    recoveryCode: '',
  });
  const [taken, setTaken] = useState<string>();
  const take = useAction(async (name: string, go: () => unknown) => {
    setTaken(name);
    await go();
  });

  return {
    fields,
    form,
    title: t(`steps.${prompt.step}.title`),
    message: t(`steps.${prompt.step}.message`, {email: address, min: MIN_PASSWORD_LENGTH}),
    submitLabel: t(`steps.${prompt.step}.submit`),
    submit: async answers => submit(answers),
    ways: ways.map(([name, go]) => ({
      label: t(`ways.${name}`),
      busy: take.busy && taken === name,
      onPress: () => void take.run(name, go),
    })),
  };
}
