import {randomUUID} from 'node:crypto';
import {FieldValue, Timestamp} from 'firebase-admin/firestore';
import type {z} from 'zod';
import {needsSecondFactor, type Role} from '../../domain/access/permissions';
import {memberIdOf, type Org} from '../../domain/access/records';
import type {Callable} from '../../domain/core/callable';
import {collectionPath, serverTimeFields} from '../../domain/core/collection';
import type {OwnedRecord} from '../../domain/core/fields';
import {dayAt} from '../../domain/core/time';
import {files, type FileRef} from '../../domain/files/records';
import {addPeople, type NewPerson} from '../../functions/src/access/addPeople';
import {createCompany} from '../../functions/src/access/createCompany';
import {changeSecurity} from '../../functions/src/access/security';
import type {Caller} from '../../functions/src/core/authorize';
import type {Change} from '../../functions/src/core/change';
import {Reader} from '../../functions/src/core/reader';
import type {Server} from '../../functions/src/core/server';
import {transact} from '../../functions/src/core/transact';
import {serveArrival, serveCall} from '../../functions/src/serve';
import type {Outgoing} from '../../src/services/outbox/outbox';
import {newFactorNumber} from '../accounts/totp';
import {remotePathOf} from '../media/localMediaStore';
import {shelve} from '../media/mediaShelf';
import {PASSWORD} from '../project';
import {localServer} from '../stack/localServer';

export interface Person {
  uid: string;
  /** The member id. */
  id: string;
  email: string;
  name: string;
  role: Role;
  factor?: {id: string; number: string};
}

export interface Hire extends NewPerson {
  /** False leaves a manager or owner still to set up two-factor. */
  enrolled?: boolean;
}

interface Arrival<T extends OwnedRecord> extends Outgoing<T> {
  files?: readonly (FileRef & {
    /** Left out for a file that is still uploading. */ content?: Uint8Array | string;
  })[];
  /** Backdates the server's times. */
  arrivedAt?: number;
}

/** A company in the emulators, driven through the server's own code. Samples and tests build on it. */
export class LocalCompany {
  readonly read: Reader;

  constructor(
    readonly orgId: string,
    readonly timezone: string,
    readonly server: Server = localServer(),
  ) {
    this.read = new Reader(server.db, orgId);
  }

  static async create(
    details: Pick<Org, 'name' | 'timezone'> & Partial<Org>,
  ): Promise<LocalCompany> {
    return new LocalCompany(await createCompany(localServer(), details), details.timezone);
  }

  get today(): string {
    return dayAt(this.server.now(), this.timezone);
  }

  /** The same company under another clock or port. */
  with(parts: Partial<Server>): LocalCompany {
    return new LocalCompany(this.orgId, this.timezone, {...this.server, ...parts});
  }

  /** Adds someone who has already chosen a password. */
  async hire({enrolled = true, ...person}: Hire): Promise<Person> {
    const {server, orgId} = this;
    const [uid = ''] = await addPeople(server, orgId, [{joined: true, ...person}]);
    const factor =
      enrolled && needsSecondFactor(person.role)
        ? {id: randomUUID(), number: newFactorNumber()}
        : undefined;
    await server.auth.updateUser(uid, {
      password: PASSWORD,
      emailVerified: true,
      ...(factor && {
        multiFactor: {
          enrolledFactors: [{uid: factor.id, factorId: 'phone', phoneNumber: factor.number}],
        },
      }),
    });
    if (factor) await changeSecurity(server, uid, held => ({...held, factorId: factor.id}));
    return {
      uid,
      id: memberIdOf(orgId, uid),
      email: person.email,
      name: person.displayName,
      role: person.role,
      factor,
    };
  }

  async callerOf({uid, email, factor}: Person): Promise<Caller> {
    const {customClaims} = await this.server.auth.getUser(uid);
    const firebase = factor ? {second_factor_identifier: factor.id} : {};
    return {
      uid,
      token: {...customClaims, email, firebase, auth_time: Math.floor(this.server.now() / 1000)},
    };
  }

  async call<Input extends z.ZodType, Output>(
    person: Person,
    {name}: Callable<Input, Output>,
    input: z.input<Input>,
    requestId: string = randomUUID(),
  ): Promise<Output> {
    return (await serveCall(
      this.server,
      {name, orgId: this.orgId, requestId, input},
      await this.callerOf(person),
    )) as Output;
  }

  change<Result>(work: (change: Change) => Result | Promise<Result>): Promise<Result> {
    return transact(this.server, this.orgId, work);
  }

  /** Stores an owned record as if its owner's phone had sent it, and waits for the server to react. */
  async arrive<T extends OwnedRecord>(person: Person, arrival: Arrival<T>): Promise<string> {
    const {collection, parentId, id = randomUUID(), arrivedAt} = arrival;
    const {db} = this.server;
    const ref = db.collection(collectionPath(collection, parentId)).doc(id);
    const stamp =
      arrivedAt === undefined ? FieldValue.serverTimestamp() : Timestamp.fromMillis(arrivedAt);
    const owner = {orgId: this.orgId, ownerUid: person.uid, memberId: person.id};
    const stamps = Object.fromEntries(serverTimeFields(collection).map(field => [field, stamp]));
    const batch = db.batch().set(ref, {...arrival.fields, ...owner, ...stamps});
    for (const {id: fileId, type, content} of arrival.files ?? []) {
      if (content) await shelve(fileId, content);
      batch.set(db.collection(files.name).doc(fileId), {
        ...owner,
        type,
        parentType: collection.parent ?? collection.name,
        parentId: parentId ?? id,
        remotePath: content ? remotePathOf(fileId) : null,
        updatedAt: stamp,
      });
    }
    await batch.commit();
    await serveArrival(this.server, await ref.get());
    return id;
  }
}
