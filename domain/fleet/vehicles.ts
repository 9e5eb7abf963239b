import {z} from 'zod';
import {defineCollection} from '../core/collection';
import {companyRecord, day, id} from '../core/fields';

export const VEHICLE_STATUSES = ['active', 'grounded', 'in_repair', 'retired'] as const;
export type VehicleStatus = (typeof VEHICLE_STATUSES)[number];

const vehicleSchema = companyRecord.extend({
  label: z.string(),
  plate: z.string(),
  vin: z.string().nullable(),
  /** The network's service type, such as "Standard Parcel Step Van". */
  type: z.string().nullable(),
  status: z.enum(VEHICLE_STATUSES),
  statusNote: z.string(),
  statusSetBy: z.enum(['import', 'person']),
  lastPreRoute: z.object({date: day, memberId: id}).nullable(),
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
  ...vehicle,
});
