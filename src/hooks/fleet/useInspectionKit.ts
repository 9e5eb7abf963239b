import {inspectionKits, STARTER_KIT, type InspectionKit} from '../../../domain/fleet/inspectionKit';
import {useCompany} from '../../context/CompanyContext';
import type {Loadable} from '../../lib/loadable';
import {useFirst} from '../data/useRecord';

/** The company's checklist and the vans to pick from, in one read. */
export function useInspectionKit(wanted: boolean = true): Loadable<InspectionKit> {
  const {can} = useCompany();
  const readable = can('writeOwn', 'inspections') || can('readAll', 'fleet');
  const kit = useFirst(wanted && readable ? {collection: inspectionKits, byChange: true} : null);
  return {...kit, data: kit.data === null ? STARTER_KIT : kit.data};
}
