import type {Filter, Query} from '../core/collection';
import {day} from '../core/fields';
import {addDays, instantOf} from '../core/time';
import {auditEntries, type AuditEntry} from './records';

/** An empty value doesn't filter. Both days count. */
export type AuditFilter = Partial<Record<'area' | 'actorId' | 'from' | 'to', string>>;

/** A date field passes through years such as 0002 while it is typed. */
const isUsable = (text: string | undefined): text is string =>
  day.safeParse(text).success && /^2/.test(String(text));

export function auditQuery(
  {area, actorId, from, to}: AuditFilter,
  timezone: string,
): Query<AuditEntry> {
  const where: Filter<keyof AuditEntry>[] = [];
  if (area) where.push(['area', '==', area]);
  if (actorId) where.push(['actorId', '==', actorId]);
  if (isUsable(from)) where.push(['updatedAt', '>=', instantOf(from, '00:00', timezone)]);
  if (isUsable(to)) where.push(['updatedAt', '<', instantOf(addDays(to, 1), '00:00', timezone)]);
  return {collection: auditEntries, where, orderBy: [['updatedAt', 'desc']]};
}
