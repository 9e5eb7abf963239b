import {initializeTestEnvironment, type RulesTestEnvironment} from '@firebase/rules-unit-testing';
import {serverTimestamp, setLogLevel} from 'firebase/firestore';
import {HOST, PROJECT_ID} from '../../../dev/project';
import type {LocalCompany, Person} from '../../../dev/sample/localCompany';
import {ports} from '../../../dev/stack/ports';
import {serverTimeFields, type Collection} from '../../../domain/core/collection';
import type {Caller} from '../../../functions/src/core/authorize';

let environment: RulesTestEnvironment;

beforeAll(async () => {
  setLogLevel('silent');
  environment = await initializeTestEnvironment({
    projectId: PROJECT_ID,
    firestore: {host: HOST, port: ports.firestore},
  });
});
afterAll(() => environment.cleanup());

/** Firestore under the rules, with this token or with none. */
export const firestoreWith = (caller: Caller | undefined) =>
  (caller
    ? environment.authenticatedContext(caller.uid, caller.token)
    : environment.unauthenticatedContext()
  ).firestore();

export const firestoreAs = async (company: LocalCompany, person: Person) =>
  firestoreWith(await company.callerOf(person));

/** An owned record as the outbox would write it. */
export const ownedBy = (
  company: LocalCompany,
  person: Person,
  collection: Collection<unknown>,
  fields: object,
) => ({
  orgId: company.orgId,
  ownerUid: person.uid,
  memberId: person.id,
  ...Object.fromEntries(serverTimeFields(collection).map(field => [field, serverTimestamp()])),
  ...fields,
});

export const isAllowed = (request: Promise<unknown>) =>
  request.then(
    () => true,
    error => {
      if (error.code === 'permission-denied') return false;
      throw error;
    },
  );
