import {members, orgs} from '../../../domain/access/records';
import type {CompanyRecord} from '../../../domain/core/fields';
import {dayAt} from '../../../domain/core/time';
import {itemNameParams} from '../../../domain/fleet/checklist';
import {damages, MAX_KNOWN_DAMAGE} from '../../../domain/fleet/damage';
import {defects, failuresOf} from '../../../domain/fleet/defects';
import type {Finding} from '../../../domain/fleet/findings';
import {
  inspectionFlags,
  inspections,
  type CheckedItem,
  type DamageMark,
} from '../../../domain/fleet/inspections';
import {lastPreRouteAfter} from '../../../domain/fleet/readiness';
import {vehicles, type Vehicle} from '../../../domain/fleet/vehicles';
import type {Notice} from '../../../domain/notifications/records';
import {onArrival} from '../core/area';
import type {Change} from '../core/change';
import {staffWho} from '../core/people';
import {readKit} from './inspectionKit';

type Report = Omit<Finding, keyof CompanyRecord>;

function openDefects(
  change: Change,
  van: Vehicle,
  report: Report,
  failures: CheckedItem[],
): Vehicle['openDefects'] {
  const open = new Map(van.openDefects.map(defect => [defect.key, defect]));
  for (const {key, label, critical, note} of failures) {
    const known = open.get(key);
    if (!known) {
      const defect = {id: change.newId(), key, label, critical};
      change.set(defects, {...report, ...defect, note});
      open.set(key, defect);
    } else if (critical && !known.critical) {
      change.update(defects, known.id, {critical});
      open.set(key, {...known, critical});
    }
  }
  return [...open.values()];
}

function recordDamage(
  change: Change,
  van: Vehicle,
  report: Report,
  marks: DamageMark[],
): Vehicle['knownDamage'] {
  const known = [...van.knownDamage];
  for (const {photoId, ...mark} of marks) {
    const id = change.newId();
    change.set(damages, {...report, ...mark, id, photoId});
    known.push({...mark, id, reportedAt: report.reportedAt});
  }
  return known.slice(-MAX_KNOWN_DAMAGE);
}

export const inspectionArrival = onArrival({
  name: 'updateVan',
  collection: inspections,
  async work({change, record}) {
    const [van, driver, org] = await Promise.all([
      change.get(vehicles, record.vehicleId),
      change.require(members, record.memberId),
      change.require(orgs, record.orgId),
    ]);
    if (!van) return;
    const ids = {vehicleId: van.id, inspectionId: record.id};
    const report = {
      ...ids,
      reporterName: driver.displayName,
      reportedAt: Math.min(record.submittedAt, record.updatedAt),
      repair: null,
    };
    const failures = record.items.every(item => item.pass)
      ? []
      : failuresOf(record.items, (await readKit(change)).checklist);
    // Every write is read again by each open board, and most post-route inspections change nothing.
    if (record.phase === 'pre' || failures.length + record.damageMarks.length > 0) {
      change.update(vehicles, van.id, {
        lastPreRoute: lastPreRouteAfter(van, record, dayAt(record.updatedAt, org.timezone)),
        openDefects: openDefects(change, van, report, failures),
        knownDamage: recordDamage(change, van, report, record.damageMarks),
      });
    }

    const tell = async (
      about: 'fleet' | 'inspections',
      kind: Notice['kind'],
      params?: Notice['params'],
    ): Promise<void> =>
      change.notify({
        to: (await staffWho(change, ['readAll', about])).filter(id => id !== driver.id),
        topic: 'fleet',
        kind,
        params: {van: van.label, name: driver.displayName, ...params},
        target:
          about === 'fleet'
            ? {screen: 'Vehicle', params: {vehicleId: van.id}}
            : {screen: 'InspectionReport', params: {inspectionId: record.id}},
      });

    const [worst, ...others] = failures;
    if (worst) {
      await tell(
        'fleet',
        worst.critical ? 'fleet:notices.criticalDefect' : 'fleet:notices.defect',
        {
          ...itemNameParams(worst),
          more: others.length > 0 ? ` +${others.length}` : '',
        },
      );
    }
    if (record.damageMarks.length > 0) await tell('fleet', 'fleet:notices.newDamage');
    if (!driver.active) {
      change.set(inspectionFlags, {...ids, id: change.newId(), reviewerName: null});
      await tell('inspections', 'fleet:notices.afterDeactivation');
    }
  },
});
