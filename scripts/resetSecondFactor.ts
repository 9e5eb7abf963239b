import {z} from 'zod';
import {email} from '../domain/access/signIn';
import {resetSecondFactor} from '../functions/src/access/secondFactor';
import {operatorCommand} from './operator';

operatorCommand({
  usage: 'reset-second-factor -- --email EMAIL',
  options: z.object({email}),

  async run(server, options) {
    await resetSecondFactor(server, options.email);
    return `${options.email} is signed out everywhere, and sets up two-factor again at the next sign-in.`;
  },
});
