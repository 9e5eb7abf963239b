import {reviewInspection} from '../../../domain/fleet/callables';
import {inspectionFlags} from '../../../domain/fleet/inspections';
import {vehicles} from '../../../domain/fleet/vehicles';
import {handle} from '../core/handlers';

export const reviewInspectionHandler = handle(reviewInspection, async ({change, input, actor}) => {
  const flag = await change.require(inspectionFlags, input.flagId);
  if (flag.reviewerName !== null) return;
  const van = await change.require(vehicles, flag.vehicleId);
  change.update(inspectionFlags, flag.id, {reviewerName: actor.displayName});
  change.audit(actor, 'fleet:audit.inspectionReviewed', {van: van.label});
});
