import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, Button, IconTile, Stack, Text, type IconName} from '../../../Components';
import {useSignInForm} from '../../../hooks/account/useSignInForm';
import {useAction} from '../../../hooks/useAction';
import type {FormPrompt} from '../../../services/account/prompt';
import AnswerField from './AnswerField';
import Footnote from './Footnote';
import Headline from './Headline';
import UnlockCard from './UnlockCard';

const ICONS: Record<FormPrompt['step'], IconName> = {
  email: 'mail-outline',
  password: 'key-outline',
  linkSent: 'mail-unread-outline',
  resetSent: 'mail-unread-outline',
  confirmEmail: 'mail-open-outline',
  newPassword: 'key-outline',
  recover: 'help-buoy-outline',
};

const FormStep = ({prompt}: {prompt: FormPrompt}): ReactNode => {
  const {t} = useTranslation('access');
  const {title, message, fields, form, submit, submitLabel, ways} = useSignInForm(prompt, 'phone');
  const send = useAction(() => form.handleSubmit(submit)(), {inline: true});
  return (
    <>
      <Headline />
      {prompt.step === 'email' && <UnlockCard />}
      <Stack row gap={12}>
        <IconTile icon={ICONS[prompt.step]} size={48} square />
        <Stack grow gap={2}>
          <Text variant="header" role="heading">
            {title}
          </Text>
          <Text variant="secondary">{message}</Text>
        </Stack>
      </Stack>
      {fields.map((name, index) => (
        <AnswerField
          key={name}
          control={form.control}
          name={name}
          autoFocus={index === 0 && prompt.step !== 'email'}
          onSubmitEditing={send.run}
        />
      ))}
      <Banner tone="danger" message={send.error} />
      <Button
        look={fields.length > 0 ? 'primary' : 'outline'}
        icon={prompt.step === 'email' ? 'arrow-forward' : undefined}
        label={submitLabel}
        busy={send.busy}
        onPress={send.run}
      />
      <Stack gap={4} style={{flexGrow: 1}}>
        {ways.map((way, index) => (
          <Button
            key={way.label}
            look={prompt.step === 'password' && index === 0 ? 'outline' : 'link'}
            {...way}
          />
        ))}
      </Stack>
      <Footnote icon="lock-closed-outline" text={t('signIn.footnote')} />
    </>
  );
};

export default FormStep;
