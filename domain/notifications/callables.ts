import {z} from 'zod';
import {defineCallable, done} from '../core/callable';

const token = z.string().min(16).max(512);

/** Sends this account's pushes, from all its companies, to a phone, and no longer anyone else's. */
export const registerPush = defineCallable({
  name: 'registerPush',
  needs: 'account',
  input: z.object({token, language: z.string().max(35)}),
  output: done,
});

/** Called after sign-out, so the token, which only the phone and the server know, is the proof. */
export const unregisterPush = defineCallable({
  name: 'unregisterPush',
  needs: 'nothing',
  input: z.object({token}),
  output: done,
});
