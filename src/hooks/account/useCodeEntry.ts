import {useState} from 'react';
import {TOTP_DIGITS} from '../../../domain/access/signIn';
import {useAction} from '../useAction';

interface CodeEntry {
  code: string;
  complete: boolean;
  busy: boolean;
  error: string | undefined;
  type(text: string): void;
  submit(): void;
}

/** An authenticator code, sent as its last digit is typed and cleared if it is refused. */
export function useCodeEntry(onCode: (code: string) => Promise<void>): CodeEntry {
  const [code, setCode] = useState('');
  const {run, busy, error} = useAction(
    (typed: string) => onCode(typed).finally(() => setCode('')),
    {
      inline: true,
    },
  );
  return {
    code,
    busy,
    error,
    complete: code.length === TOTP_DIGITS,
    type(text) {
      const digits = text.replace(/\D/g, '').slice(0, TOTP_DIGITS);
      setCode(digits);
      if (digits.length === TOTP_DIGITS) void run(digits);
    },
    submit: () => void run(code),
  };
}
