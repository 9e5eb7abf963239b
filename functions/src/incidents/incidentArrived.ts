import {allows} from '../../../domain/access/permissions';
import {members} from '../../../domain/access/records';
import {vehicles} from '../../../domain/fleet/vehicles';
import {incidentCases, incidents, openCase} from '../../../domain/incidents/records';
import {onArrival} from '../core/area';
import {concernedBy, noticeAbout} from './tell';

export const incidentArrived = onArrival({
  name: 'openCase',
  collection: incidents,
  async work({change, record: report}) {
    const [reporter, driver, van, concerned] = await Promise.all([
      change.require(members, report.memberId),
      change.get(members, report.driverId),
      report.vehicleId ? change.get(vehicles, report.vehicleId) : null,
      concernedBy(change, report.driverId, report.memberId).then(ids =>
        change.getAll(members, ids),
      ),
    ]);
    const opened = openCase(report, {
      reporterName: reporter.displayName,
      driverName: driver?.displayName ?? null,
      vehicleLabel: van?.label ?? null,
      asked: concerned
        .filter(({active, grants}) => active && allows(grants, ['readOwn', 'incidents']))
        .map(({id, displayName}) => ({id, displayName})),
    });
    change.set(incidentCases, opened);
    change.notify({
      ...noticeAbout(opened, reporter),
      to: opened.asked.map(({id}) => id),
      kind: 'incidents:notices.reported',
    });
  },
});
