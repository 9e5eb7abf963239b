import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TOTP_DIGITS} from '../../../../domain/access/signIn';
import {Button, TextField} from '../../../Components';
import {useAction} from '../../../hooks/useAction';

const CodeForm = ({onCode}: {onCode(code: string): Promise<void>}): ReactNode => {
  const {t} = useTranslation('access');
  const [code, setCode] = useState('');
  const verify = useAction(() => onCode(code), {inline: true});
  return (
    <>
      <TextField
        label={t('twoFactor.code')}
        value={code}
        onChangeText={setCode}
        error={verify.error}
        inputMode="numeric"
        autoComplete="one-time-code"
        maxLength={TOTP_DIGITS}
      />
      <Button
        label={t('twoFactor.verify')}
        disabled={code.length < TOTP_DIGITS}
        busy={verify.busy}
        onPress={verify.run}
      />
    </>
  );
};

export default CodeForm;
