import {z} from 'zod';
import {defineCallable, done} from '../core/callable';
import {defineCollection} from '../core/collection';
import {companyRecord, id, optionalText, requiredText} from '../core/fields';

/** Every phone keeps the whole list. */
export const MAX_FUEL_STATIONS = 200;

/** Takes a form's text too, where an empty field mustn't become zero. */
const degrees = (limit: number): z.ZodType<number, number | string> =>
  z.preprocess(
    (value: number | string) => (typeof value === 'string' && value.trim() ? Number(value) : value),
    z.number().min(-limit).max(limit),
  );

const detailsSchema = z.object({
  name: requiredText(80),
  address: optionalText(160),
  /** What a driver should know there: the card to use, a low canopy, the diesel lane. */
  note: optionalText(160),
  lat: degrees(90),
  lng: degrees(180),
  approved: z.boolean(),
});

const fuelStationSchema = companyRecord.extend(detailsSchema.shape);
export type FuelStation = z.infer<typeof fuelStationSchema>;
export const fuelStations = defineCollection({
  name: 'fuelStations',
  pulseBy: 'orgId',
  schema: fuelStationSchema,
  tombstones: true,
});

export const saveFuelStation = defineCallable({
  name: 'saveFuelStation',
  needs: ['writeAll', 'fuel'],
  input: detailsSchema.extend({id: id.optional()}),
  output: z.object({id}),
});

export const removeFuelStation = defineCallable({
  name: 'removeFuelStation',
  needs: ['writeAll', 'fuel'],
  input: z.object({id}),
  output: done,
});
