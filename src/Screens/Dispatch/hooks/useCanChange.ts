import {isOver} from '../../../../domain/dispatch/callOuts';
import type {Shift} from '../../../../domain/schedule/shifts';
import {useCompany} from '../../../context/CompanyContext';
import {useNow} from '../../../hooks/useNow';

/** Whether this person can still log, cover or undo a call-out on someone's shift. */
export function useCanChange(): (shift: Shift) => boolean {
  const {can, org} = useCompany();
  const now = useNow();
  return shift => can('writeAll', 'dispatch') && !isOver(shift, now, org.timezone);
}
