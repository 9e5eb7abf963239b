import type {z} from 'zod';
import type {Callable} from '../../../domain/core/callable';
import type {Change} from '../core/change';
import {handleInSteps, type CompanyCall, type Handler} from '../core/handlers';
import {transactOnce} from '../core/transact';
import {syncMembers} from './syncAccount';

/** Like `handle`, for work that answers with the ids of the members whose accounts must follow it. */
export const handleThenSync = <Input extends z.ZodType>(
  callable: Callable<Input, void>,
  work: (change: Change, call: CompanyCall<z.output<Input>>) => Promise<string[]>,
): Handler =>
  handleInSteps(callable, async call => {
    const {server, org, requestKey} = call;
    const changed = await transactOnce(server, org.id, requestKey, change => work(change, call));
    await syncMembers(server, changed);
  });
