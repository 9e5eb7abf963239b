import {z} from 'zod';

export const email = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const passwordSignInSchema = z.object({email, password: z.string().min(1)});

export const TOTP_DIGITS = 6;

/** The Android package and the iOS bundle, which links in sign-in mail open. */
export const APP_ID = 'com.vanward.app';
