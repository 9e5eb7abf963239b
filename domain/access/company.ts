import {z} from 'zod';
import {optionalText, requiredText} from '../core/fields';
import {errorKey} from '../core/refusal';
import {phoneNumber} from './people';
import type {Org} from './records';

const MAX_STAND_UP_LEAD = 180;

function isTimeZone(timeZone: string): boolean {
  try {
    // An offset such as +05:00 would ignore daylight saving.
    return /^[a-z]/i.test(new Intl.DateTimeFormat('en', {timeZone}).resolvedOptions().timeZone);
  } catch {
    return false;
  }
}

/** Reads "41.8339, -87.7204", as a maps app copies it. Null if that isn't a place. */
export function parseCoordinates(text: string): Org['station'] {
  const parts = /^\(?(-?\d+(?:\.\d+)?)[,\s]+(-?\d+(?:\.\d+)?)\)?$/.exec(text.trim());
  const [lat, lng] = [Number(parts?.[1]), Number(parts?.[2])];
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? {lat, lng} : null;
}

export const companySchema = z.object({
  name: requiredText(80),
  timezone: requiredText(60).refine(isTimeZone, errorKey('company:errors.badTimeZone')),
  coordinates: optionalText(60).refine(
    text => text === '' || parseCoordinates(text),
    errorKey('company:errors.badCoordinates'),
  ),
  dispatchPhone: phoneNumber,
  weekStart: z.int().min(0).max(6),
  standUpLeadMinutes: z.int().min(0).max(MAX_STAND_UP_LEAD),
});
export type CompanyDetails = z.output<typeof companySchema>;

export const detailsOf = ({id, orgId, updatedAt, station, ...details}: Org): CompanyDetails => ({
  ...details,
  coordinates: station ? `${station.lat}, ${station.lng}` : '',
});
