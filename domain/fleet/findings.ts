import {z} from 'zod';
import {companyRecord, id, instant} from '../core/fields';

const repairSchema = z.object({memberId: id, name: z.string(), at: instant, note: z.string()});
export type Repair = z.infer<typeof repairSchema>;

/** What a defect and a piece of damage share: who found it, and who put it right. */
export const findingSchema = companyRecord.extend({
  vehicleId: id,
  inspectionId: id,
  reporterName: z.string(),
  reportedAt: instant,
  repair: repairSchema.nullable(),
});
export type Finding = z.infer<typeof findingSchema>;
