import {Button, PinInput, Stack, Text} from '@mantine/core';
import {useEffect, useRef, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {TOTP_DIGITS} from '../../domain/access/signIn';
import {useCodeEntry} from '../../src/hooks/account/useCodeEntry';

const CodeForm = ({onCode}: {onCode(code: string): Promise<void>}): ReactNode => {
  const {t} = useTranslation('access');
  const {code, complete, busy, error, type, submit} = useCodeEntry(onCode);
  const firstBox = useRef<HTMLInputElement>(null);
  useEffect(() => firstBox.current?.focus({preventScroll: true}), [error]);
  return (
    <Stack>
      <PinInput
        ref={firstBox}
        length={TOTP_DIGITS}
        type="number"
        size="lg"
        gap={6}
        styles={{pinInput: {flex: 1, width: 0}, input: {padding: 0, fontSize: 20, fontWeight: 700}}}
        placeholder=""
        ariaLabel={t('twoFactor.code')}
        value={code}
        onChange={type}
        error={error !== undefined}
      />
      {error && (
        <Text role="alert" c="danger" size="sm" fw={600} ta="center">
          {error}
        </Text>
      )}
      <Button size="md" disabled={!complete} loading={busy} onClick={submit}>
        {t('twoFactor.verify')}
      </Button>
    </Stack>
  );
};

export default CodeForm;
