import type {VehicleStatus} from '../../../domain/fleet/vehicles';
import type {Tone} from '../../constant/colors';

export const STATUS_TONES: Record<VehicleStatus, Tone> = {
  active: 'success',
  grounded: 'danger',
  in_repair: 'caution',
  retired: 'neutral',
};
