import {z} from 'zod';
import {errorKey} from '../core/refusal';
import {MINUTE} from '../core/time';

/** The Android package and the iOS bundle, which links in sign-in mail open. */
export const APP_ID = 'com.vanward.app';

export const email = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const password = z.string().min(1).max(4096);
export const MIN_PASSWORD_LENGTH = 10;
export const newPassword = password.min(MIN_PASSWORD_LENGTH);

export const TOTP_DIGITS = 6;

export const RECOVERY = {
  codes: 10,
  codeLength: 10,
  /** Without the characters that look alike on paper. */
  alphabet: '23456789ABCDEFGHJKMNPQRSTUVWXYZ',
  tries: 5,
  triesWindow: 15 * MINUTE,
  ticketLife: 15 * MINUTE,
  recentSignIn: 5 * MINUTE,
};

/** Takes a code however it was copied down: any case, with or without its dash. */
export const recoveryCode = z
  .string()
  .max(40)
  .transform(text => text.replace(/[\s-]/g, '').toUpperCase())
  .refine(code => code.length === RECOVERY.codeLength, errorKey('access:errors.codeShape'));
