import {z} from 'zod';

export const email = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const passwordSignInSchema = z.object({email, password: z.string().min(1)});

export const TOTP_DIGITS = 6;
