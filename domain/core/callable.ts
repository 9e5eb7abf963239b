import {z} from 'zod';
import type {Need} from '../access/permissions';
import {id, uuid} from './fields';

export const REGION = 'us-central1';
/** One deployed function serves every callable, so the morning's first action finds it warm. */
export const API_FUNCTION = 'api';

export interface Callable<Input extends z.ZodType = z.ZodType, Output = unknown> {
  name: string;
  /** A permission in the company, any active member of it, any signed-in account, or anyone. */
  needs: Need | 'member' | 'account' | 'nothing';
  input: Input;
  output: z.ZodType<Output>;
  /** May run for minutes, as an import does. */
  slow?: boolean;
}

export const defineCallable = <Input extends z.ZodType, Output>(
  callable: Callable<Input, Output>,
): Callable<Input, Output> => callable;

/** The output of a callable that only acts. */
export const done: z.ZodType<void> = z.unknown().transform(() => undefined);

export const envelopeSchema = z.object({
  name: z.string(),
  orgId: id.nullable(),
  /** The same on every try of one action, so a retry after a lost reply doesn't act twice. */
  requestId: uuid,
  input: z.unknown(),
});
export type Envelope = z.infer<typeof envelopeSchema>;
