// `resource` is the incident itself, or a photo or receipt that names it.
function readsIncident(incident) {
  return incident.orgId == resource.data.orgId && isConcernedBy(incident);
}
function isConcernedBy(incident) {
  return (incident.driverId == myId(incident.orgId) && readsOwn(incident.orgId, INCIDENTS()))
    || readsAll(incident.orgId, INCIDENTS());
}
function mayAcknowledgeIncident(receipt) {
  return isPlainReceipt(receipt) && isConcernedBy(stored('incidents', receipt.subjectId));
}

match /incidents/{id} {
  function isCompanyId(value) { return value.matches(incoming().orgId + '_[^/]{1,200}'); }
  function isWellFormed(report) {
    return isUuid(id)
      && report.type in ['collision', 'propertyDamage', 'injury', 'dog', 'theft', 'customer', 'nearMiss', 'other']
      && isCompanyId(report.driverId)
      && (report.vehicleId == null || isCompanyId(report.vehicleId))
      && isInstant(report.occurredAt)
      && isText(report.description, 4000)
      && report.photoIds is list
      && report.photoIds.size() <= 8
      && report.photoIds.join('').size() == 36 * report.photoIds.size()
      && report.photoIds.join(' ').matches('([-0-9a-f]{36} ?)*');
  }
  function mayReport(report) {
    return writesAll(report.orgId, INCIDENTS())
      || (report.driverId == report.memberId && writesOwn(report.orgId, INCIDENTS()));
  }

  allow read: if isConcernedBy(resource.data);
  allow create: if isOwnedWith(['type', 'driverId', 'vehicleId', 'occurredAt', 'description', 'photoIds'])
    && mayReport(incoming())
    && isWellFormed(incoming());
  allow update: if isReplay();
}

match /incidentCases/{id} {
  allow read: if isConcernedBy(resource.data);
}
