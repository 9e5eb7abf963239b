import {httpsCallable} from 'firebase/functions';
import {v4 as newUuid} from 'uuid';
import type {z} from 'zod';
import {API_FUNCTION, type Callable, type Envelope} from '../../../domain/core/callable';
import {Refusal} from '../../../domain/core/refusal';
import {MINUTE} from '../../../domain/core/time';
import type {FirebaseClient} from './client';
import type {Connection} from './connection';
import {codeOf} from './errors';

/** Any later, the same input is taken as a new wish. */
const RETRY_WINDOW = 30 * MINUTE;

/** The SDK reports a cut connection as `internal`. The server logs its own faults. */
const UNANSWERED = ['deadline-exceeded', 'internal', 'unavailable'];

export type Call = <Input extends z.ZodType, Output>(
  callable: Callable<Input, Output>,
  input: z.input<Input>,
  orgId?: string,
) => Promise<Output>;

function refusalIn(error: unknown): Refusal | undefined {
  const {details} = error as {details?: Partial<Refusal>};
  return details?.key && new Refusal(details.key, details.params);
}

export function createCall({auth, functions}: FirebaseClient, connection: Connection): Call {
  // An action whose reply was lost may have happened. Repeating it sends the same request id.
  const unanswered = new Map<Callable, {action: string; requestId: string; until: number}>();

  return async (callable, input, orgId) => {
    if (!connection.online.get() && !(await connection.check()))
      throw new Refusal('common:errors.offline');
    const action = JSON.stringify([auth.currentUser?.uid, orgId, input]);
    const earlier = unanswered.get(callable);
    const isRetry = earlier?.action === action && Date.now() < earlier.until;
    const requestId = isRetry ? earlier.requestId : newUuid();
    unanswered.delete(callable);
    const envelope: Envelope = {name: callable.name, orgId: orgId ?? null, requestId, input};
    const send = httpsCallable(functions, API_FUNCTION, {
      timeout: callable.slow ? 9 * MINUTE : MINUTE / 2,
    });
    try {
      // The SDK would send an undefined field as null, which an optional field refuses.
      const {data} = await send(JSON.parse(JSON.stringify(envelope)));
      return callable.output.parse(data);
    } catch (error) {
      const refusal = refusalIn(error);
      if (refusal) throw refusal;
      unanswered.set(callable, {action, requestId, until: Date.now() + RETRY_WINDOW});
      void connection.check();
      throw UNANSWERED.includes(codeOf(error) ?? '')
        ? new Refusal('common:errors.noAnswer')
        : error;
    }
  };
}
