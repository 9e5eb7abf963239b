import {z} from 'zod';

/** Never holds a slash, so it can't reach into another document's path. */
export const id = z.string().regex(/^[^/]{1,400}$/);
export const uuid = z.uuid();
/** `YYYY-MM-DD` in the company's time zone. */
export const day = z.iso.date();
/** `HH:mm` in the company's time zone. */
export const clockTime = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/);
/** Milliseconds since the epoch. */
export const instant = z.number();

export const requiredText = (max: number): z.ZodString => z.string().trim().min(1).max(max);
export const optionalText = (max: number): z.ZodString => z.string().trim().max(max);

/** What every company record carries. `updatedAt` is the server's time of the last write. */
export const companyRecord = z.object({id, orgId: id, updatedAt: instant});
export type CompanyRecord = z.infer<typeof companyRecord>;

/** A record that its owner writes straight to Firestore, through the outbox. */
export const ownedRecord = companyRecord.extend({ownerUid: id, memberId: id});
export type OwnedRecord = z.infer<typeof ownedRecord>;
