import {httpsCallable} from 'firebase/functions';
import {v4 as newUuid} from 'uuid';
import type {z} from 'zod';
import {API_FUNCTION, type Callable, type Envelope} from '../../../domain/core/callable';
import {Refusal} from '../../../domain/core/refusal';
import {MINUTE} from '../../../domain/core/time';
import type {FirebaseClient} from './client';
import type {Connection} from './connection';
import {codeOf} from './errors';

export type Call = <Input extends z.ZodType, Output>(
  callable: Callable<Input, Output>,
  input: z.input<Input>,
  orgId?: string,
) => Promise<Output>;

function refusalIn(error: unknown): Refusal | undefined {
  const {details} = error as {details?: Partial<Refusal>};
  return details?.key && new Refusal(details.key, details.params);
}

export function createCall({functions}: FirebaseClient, connection: Connection): Call {
  // An action whose reply was lost may have happened. Repeating it next sends the same request id.
  let unanswered: {action: string; requestId: string} | undefined;

  return async (callable, input, orgId) => {
    if (!connection.online.get() && !(await connection.check()))
      throw new Refusal('common:errors.offline');
    const action = JSON.stringify([callable.name, orgId, input]);
    const requestId = unanswered?.action === action ? unanswered.requestId : newUuid();
    unanswered = undefined;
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
      unanswered = {action, requestId};
      if (codeOf(error) === 'deadline-exceeded' || !(await connection.check())) {
        throw new Refusal('common:errors.noAnswer');
      }
      throw error;
    }
  };
}
