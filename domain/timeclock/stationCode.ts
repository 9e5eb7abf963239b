import {z} from 'zod';
import {defineCollection} from '../core/collection';
import {companyRecord, instant} from '../core/fields';
import {hashOf} from '../core/text';

/** Every code that a company has had. No client reads these. */
const stationCodeSchema = companyRecord.extend({
  value: z.string(),
  validFrom: instant,
  replacedAt: instant.nullable(),
});
export type StationCode = z.infer<typeof stationCodeSchema>;
export const stationCodes = defineCollection({name: 'stationCodes', schema: stationCodeSchema});

export const stationCodeIdOf = (orgId: string, hash: string): string => `${orgId}_${hash}`;

/** What phones hold of the current code, under the company's id. */
const codeHashSchema = companyRecord.extend({
  hash: z.string(),
  edition: z.number(),
  issuedAt: instant,
});
export type CodeHash = z.infer<typeof codeHashSchema>;
export const stationCodeHashes = defineCollection({
  name: 'stationCodeHashes',
  pulseBy: 'orgId',
  schema: codeHashSchema,
});

export const codeValueOf = (orgId: string, edition: number, secret: string): string =>
  `vanward:${orgId}:${edition}:${secret}`;

const CODE_SHAPE = /^vanward:([^:]{1,100}):(\d{1,9}):\w{1,64}$/;

/** What a phone can tell of a scanned code by itself. Only the server can judge a `newer` one. */
export function recognizeCode(
  value: string,
  orgId: string,
  held: Pick<CodeHash, 'hash' | 'edition'> | null | undefined,
): 'current' | 'newer' | 'replacedCode' | 'wrongCode' {
  const [, company, edition] = CODE_SHAPE.exec(value) ?? [];
  if (company !== orgId) return 'wrongCode';
  if (!held || Number(edition) > held.edition) return 'newer';
  if (Number(edition) < held.edition) return 'replacedCode';
  return hashOf(value) === held.hash ? 'current' : 'wrongCode';
}
