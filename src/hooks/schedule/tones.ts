import type {AvailabilityState} from '../../../domain/schedule/availability';
import type {Shift} from '../../../domain/schedule/shifts';
import type {TimeOffRequest} from '../../../domain/schedule/timeOff';
import type {Tone} from '../../constant/colors';

export const KIND_TONES: Record<Shift['kind'], Tone> = {
  route: 'accent',
  standby: 'caution',
  training: 'success',
};

export const REQUEST_TONES: Record<TimeOffRequest['status'], Tone> = {
  pending: 'caution',
  approved: 'success',
  denied: 'danger',
  withdrawn: 'neutral',
};

export const AVAILABILITY_TONES: Record<AvailabilityState, Tone> = {
  available: 'success',
  preferred: 'accent',
  unavailable: 'danger',
};
