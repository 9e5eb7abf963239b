import * as logger from 'firebase-functions/logger';
import {
  onDocumentCreated,
  onDocumentUpdated,
  onDocumentWritten,
} from 'firebase-functions/v2/firestore';
import {HttpsError, onCall, type FunctionsErrorCode} from 'firebase-functions/v2/https';
import {beforeUserCreated} from 'firebase-functions/v2/identity';
import {onSchedule} from 'firebase-functions/v2/scheduler';
import {ZodError} from 'zod';
import {API_FUNCTION, REGION} from '../../domain/core/callable';
import {collectionPath} from '../../domain/core/collection';
import {Refusal} from '../../domain/core/refusal';
import type {Server} from './core/server';
import {jobs, reactions, serveArrival, serveCall} from './serve';

const REFUSAL_CODES: Partial<Record<Refusal['key'], FunctionsErrorCode>> = {
  'common:errors.signedOut': 'unauthenticated',
  'common:errors.denied': 'permission-denied',
  'common:errors.secondFactorNeeded': 'permission-denied',
  'common:errors.invalid': 'invalid-argument',
};

function rethrowForClient(error: unknown): never {
  if (!(error instanceof Refusal)) throw error;
  const {key, params} = error;
  throw new HttpsError(REFUSAL_CODES[key] ?? 'failed-precondition', key, {key, params});
}

/** A malformed record stays malformed, so it is logged rather than retried for days. */
function rethrowForRetry(error: unknown): void {
  if (!(error instanceof ZodError)) throw error;
  logger.error('Malformed record', error);
}

/** Every Cloud Function, by the name it is deployed under. */
export function createFunctions(server: Server): Record<string, unknown> {
  const region = REGION;
  const functions: Record<string, unknown> = {
    // The largest call fits 256 MB, but an instance serves several at once.
    [API_FUNCTION]: onCall({region, timeoutSeconds: 540, memory: '512MiB'}, request =>
      serveCall(server, request.data, request.auth).catch(rethrowForClient),
    ),
    // Accounts that a company issues come from the Admin SDK, which doesn't pass through here.
    refuseSignUp: beforeUserCreated({region}, () => {
      throw new HttpsError('permission-denied', 'Accounts are issued by your company.');
    }),
  };
  async function arrive(snapshot: FirebaseFirestore.DocumentSnapshot | undefined): Promise<void> {
    if (snapshot?.exists) await serveArrival(server, snapshot).catch(rethrowForRetry);
  }
  for (const {collection, on} of reactions) {
    const options = {
      region,
      document: `${collectionPath(collection, '{parentId}')}/{id}`,
      retry: true,
    };
    functions[`${collection.name}Arrived`] =
      on === 'created'
        ? onDocumentCreated(options, ({data}) => arrive(data))
        : (on === 'updated' ? onDocumentUpdated : onDocumentWritten)(options, ({data}) =>
            arrive(data?.after),
          );
  }
  for (const {name, schedule, run} of jobs) {
    functions[name] = onSchedule({region, schedule, timeZone: 'UTC', timeoutSeconds: 540}, () =>
      run(server),
    );
  }
  return functions;
}
