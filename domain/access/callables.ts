import {z} from 'zod';
import {defineCallable, done} from '../core/callable';

export const pinFactor = defineCallable({
  name: 'pinFactor',
  needs: 'account',
  input: z.object({}),
  output: done,
});
