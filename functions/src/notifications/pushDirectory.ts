/*
 * Which phones get a company's pushes. They are listed on a few shared pages instead of a document
 * each, so a message to the whole team costs a handful of reads rather than one per person.
 */
import {FieldValue} from 'firebase-admin/firestore';
import {z} from 'zod';
import {memberIdOf} from '../../../domain/access/records';
import {defineCollection, parseStored} from '../../../domain/core/collection';
import {companyRecord, id, instant} from '../../../domain/core/fields';
import {groupBy} from '../../../domain/core/lists';
import {hashOf} from '../../../domain/core/text';
import {DAY} from '../../../domain/core/time';
import {LANGUAGES} from '../../../src/i18n/resources';
import type {Reader} from '../core/reader';
import type {Server} from '../core/server';

const PAGES_PER_COMPANY = 8;
const PHONES_PER_PERSON = 3;
/** An app that is in use registers again every week. */
const LAPSES_AFTER = 90 * DAY;

const phoneSchema = z.object({
  uid: id,
  token: z.string(),
  language: z.enum(LANGUAGES),
  /** The pinned second factor, if the phone signed in with it. */
  factorId: z.string().nullable(),
  signedInAt: instant,
  registeredAt: instant,
});
export type RegisteredPhone = z.infer<typeof phoneSchema>;

export const pushDirectory = defineCollection({
  name: 'pushDirectory',
  schema: companyRecord.extend({phones: z.array(phoneSchema), tokens: z.array(z.string())}),
});

export const pageIdOf = (orgId: string, memberId: string): string =>
  `${orgId}_${parseInt(hashOf(memberId).slice(0, 2), 16) % PAGES_PER_COMPANY}`;

export async function phonesOf(
  read: Reader,
  memberIds: readonly string[],
): Promise<RegisteredPhone[]> {
  const wanted = new Set(memberIds);
  const pageIds = [...wanted].map(memberId => pageIdOf(read.orgId, memberId));
  const pages = await read.getAll(pushDirectory, pageIds);
  return pages
    .flatMap(page => page.phones)
    .filter(phone => wanted.has(memberIdOf(read.orgId, phone.uid)));
}

/** The member ids of all who have a phone listed. It may hold leavers, whom `audienceOf` drops. */
export async function peopleWithPhones(read: Reader): Promise<string[]> {
  const pageIds = Array.from({length: PAGES_PER_COMPANY}, (_, page) => `${read.orgId}_${page}`);
  const phones = (await read.getAll(pushDirectory, pageIds)).flatMap(page => page.phones);
  return [...new Set(phones.map(phone => memberIdOf(read.orgId, phone.uid)))];
}

/** Takes a token off every page that has it, then lists it for its new holder, if it has one. */
export async function relistToken(
  {db, now}: Server,
  token: string,
  holder?: {phone: RegisteredPhone; orgIds: readonly string[]},
): Promise<void> {
  const pages = db.collection(pushDirectory.name);
  const joined = new Map(
    holder?.orgIds.map(orgId => [pageIdOf(orgId, memberIdOf(orgId, holder.phone.uid)), orgId]),
  );
  const listing = await pages.where('tokens', 'array-contains', token).select().get();
  const pageIds = new Set([...listing.docs.map(page => page.id), ...joined.keys()]);
  if (pageIds.size === 0) return;

  await db.runTransaction(async transaction => {
    for (const snapshot of await transaction.getAll(...[...pageIds].map(each => pages.doc(each)))) {
      const page = parseStored(pushDirectory, snapshot.id, snapshot.data());
      const listed = (page?.phones ?? []).filter(
        phone => phone.token !== token && phone.registeredAt > now() - LAPSES_AFTER,
      );
      if (holder && joined.has(snapshot.id)) listed.push(holder.phone);
      const phones = [...groupBy(listed, phone => phone.uid).values()].flatMap(own =>
        own.slice(-PHONES_PER_PERSON),
      );
      transaction.set(snapshot.ref, {
        orgId: page?.orgId ?? joined.get(snapshot.id),
        phones,
        tokens: phones.map(phone => phone.token),
        updatedAt: FieldValue.serverTimestamp(),
      });
    }
  });
}
