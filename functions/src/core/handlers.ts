import type {z} from 'zod';
import type {Org} from '../../../domain/access/records';
import type {Callable, Envelope} from '../../../domain/core/callable';
import {Refusal} from '../../../domain/core/refusal';
import {dayAt} from '../../../domain/core/time';
import {isErrorKey} from '../../../src/i18n/resources';
import {authorize, requireCaller, type Actor, type Caller} from './authorize';
import type {Change} from './change';
import {Reader} from './reader';
import type {Server} from './server';
import {transactOnce} from './transact';

export interface Handler {
  callable: Callable;
  run(server: Server, envelope: Envelope, caller: Caller | undefined): Promise<unknown>;
}

export interface CompanyCall<Input> {
  server: Server;
  input: Input;
  actor: Actor;
  org: Org;
  /** The date in the company's zone. */
  today: string;
  /** The same on every try of this action: a key for `transactOnce`. */
  requestKey: string;
}

function parseInput<Input extends z.ZodType>(schema: Input, input: unknown): z.output<Input> {
  const parsed = schema.safeParse(input);
  if (parsed.success) return parsed.data;
  const worded = parsed.error.issues.map(issue => issue.message).find(isErrorKey);
  throw new Refusal(worded ?? 'common:errors.invalid');
}

/** For reads, and for work too large for one transaction. A retry runs it again. */
export const handleInSteps = <Input extends z.ZodType, Output>(
  callable: Callable<Input, Output>,
  work: (call: CompanyCall<z.output<Input>> & {read: Reader}) => Promise<NoInfer<Output>>,
): Handler => ({
  callable,
  async run(server, {orgId, requestId, input}, caller) {
    const {actor, org} = await authorize(server, requireCaller(caller), orgId);
    if (typeof callable.needs !== 'string' && !actor.can(...callable.needs)) {
      throw new Refusal('common:errors.denied');
    }
    return work({
      server,
      actor,
      org,
      input: parseInput(callable.input, input),
      today: dayAt(server.now(), org.timezone),
      requestKey: `${callable.name}/${actor.id}/${requestId}`,
      read: new Reader(server.db, org.id),
    });
  },
});

/** Authorizes, parses, then does the work in one transaction, once however often it is retried. */
export const handle = <Input extends z.ZodType, Output>(
  callable: Callable<Input, Output>,
  work: (call: CompanyCall<z.output<Input>> & {change: Change}) => Promise<NoInfer<Output>>,
): Handler =>
  handleInSteps(callable, call =>
    transactOnce(call.server, call.org.id, call.requestKey, change => work({...call, change})),
  );

/** For what belongs to an account rather than to one of its companies. */
export const handleForAccount = <Input extends z.ZodType, Output>(
  callable: Callable<Input, Output>,
  work: (call: {
    server: Server;
    input: z.output<Input>;
    caller: Caller;
  }) => Promise<NoInfer<Output>>,
): Handler => ({
  callable,
  run: async (server, {input}, caller) =>
    work({server, caller: requireCaller(caller), input: parseInput(callable.input, input)}),
});

/** For someone who can't sign in yet. The work must find its own proof of who they are. */
export const handleForAnyone = <Input extends z.ZodType, Output>(
  callable: Callable<Input, Output>,
  work: (call: {server: Server; input: z.output<Input>}) => Promise<NoInfer<Output>>,
): Handler => ({
  callable,
  run: async (server, {input}) => work({server, input: parseInput(callable.input, input)}),
});
