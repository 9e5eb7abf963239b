import {z} from 'zod';
import {defineCollection} from '../core/collection';
import {companyRecord, day, id} from '../core/fields';
import {knownDamageSchema} from './damage';
import {openDefectSchema} from './defects';

export const VEHICLE_STATUSES = ['active', 'grounded', 'in_repair', 'retired'] as const;
export type VehicleStatus = (typeof VEHICLE_STATUSES)[number];

export const vehicleSchema = companyRecord.extend({
  label: z.string(),
  plate: z.string(),
  vin: z.string().nullable(),
  /** The network's service type, such as "Standard Parcel Step Van". */
  type: z.string().nullable(),
  status: z.enum(VEHICLE_STATUSES),
  statusNote: z.string(),
  statusSetBy: z.enum(['import', 'person']),
  lastPreRoute: z.object({date: day, memberId: id}).nullable(),
  /** Copies of what is still to be repaired, which name nobody, as every driver reads them. */
  openDefects: z.array(openDefectSchema),
  knownDamage: z.array(knownDamageSchema),
});
export type Vehicle = z.infer<typeof vehicleSchema>;
export const vehicles = defineCollection({name: 'vehicles', schema: vehicleSchema});

export const newVehicle = (
  vehicle: Pick<Vehicle, 'id' | 'label'> & Partial<Vehicle>,
): Omit<Vehicle, 'orgId' | 'updatedAt'> => ({
  plate: '',
  vin: null,
  type: null,
  status: 'active',
  statusNote: '',
  statusSetBy: 'person',
  lastPreRoute: null,
  openDefects: [],
  knownDamage: [],
  ...vehicle,
});

export const hasCriticalDefect = ({openDefects}: Pick<Vehicle, 'openDefects'>): boolean =>
  openDefects.some(defect => defect.critical);

/** A person took it out of service, so only a person changes its status again. */
export const isHeldByPerson = (van: Pick<Vehicle, 'status' | 'statusSetBy'>): boolean =>
  van.status !== 'active' && van.statusSetBy === 'person';

const statusChangeSchema = companyRecord.extend({
  vehicleId: id,
  status: z.enum(VEHICLE_STATUSES),
  note: z.string(),
  setBy: vehicleSchema.shape.statusSetBy,
  actorName: z.string(),
});
export type StatusChange = z.infer<typeof statusChangeSchema>;
export const statusChanges = defineCollection({name: 'statusChanges', schema: statusChangeSchema});
