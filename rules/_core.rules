// Each resource's position in a grants string, as in domain/access/permissions.ts.
function CHAT() { return 1; }
function AVAILABILITY() { return 2; }
function TIME_OFF() { return 3; }
function TIME_CLOCK() { return 4; }
function INSPECTIONS() { return 5; }
function INCIDENTS() { return 6; }
function SCHEDULE() { return 7; }
function DISPATCH() { return 8; }
function FLEET() { return 9; }
function BROADCAST() { return 10; }
function TIMECARDS() { return 11; }
function DOCUMENTS() { return 12; }
function FUEL() { return 13; }
function MEMBERS() { return 14; }
function SCORES() { return 15; }
function COACHING() { return 16; }
function ANNOUNCEMENTS() { return 17; }
function PERMISSIONS() { return 18; }
function COMPANY() { return 19; }

function stored(collection, id) {
  return get(/databases/$(database)/documents/$(collection)/$(id)).data;
}
function incoming() { return request.resource.data; }
function myId(orgId) { return orgId + '_' + request.auth.uid; }
function me(orgId) { return stored('members', myId(orgId)); }

// Any second factor isn't enough: a password thief could enrol their own.
function hasPinnedFactor(member) {
  return member.role in ['driver', 'dispatcher']
    || member.factorId == request.auth.token.firebase.get('second_factor_identifier', '');
}

// A token outlives a demotion by up to an hour, so it and the live member must both allow.
function isMember(orgId) {
  return request.auth != null
    && orgId in request.auth.token.get('orgs', {})
    && me(orgId).active
    && hasPinnedFactor(me(orgId));
}
function holds(orgId, position, levels) {
  return isMember(orgId)
    && request.auth.token.orgs[orgId][position] in levels
    && me(orgId).grants[position] in levels;
}
function readsOwn(orgId, position) { return holds(orgId, position, ['1', '2', '3', '4']); }
function writesOwn(orgId, position) { return holds(orgId, position, ['2', '4']); }
function readsAll(orgId, position) { return holds(orgId, position, ['3', '4']); }
function writesAll(orgId, position) { return holds(orgId, position, ['4']); }

// For a record about one member: theirs to read, and that of those who read everyone's.
function readsRecord(record, position) {
  return (record.memberId == myId(record.orgId) && readsOwn(record.orgId, position))
    || readsAll(record.orgId, position);
}

// A request that a dead link held back mustn't overwrite what the same phone has written since.
function isLatest(revision) {
  return revision.size() == 2 && isUuid(revision.run) && revision.count is int
    && (resource == null
      || resource.data.get(['revision', 'run'], '') != revision.run
      || resource.data.revision.count <= revision.count);
}

// The incoming record is the caller's own and has exactly these fields beside the common ones.
function isOwnedWith(fields) {
  let all = fields.concat(['orgId', 'ownerUid', 'memberId', 'updatedAt']);
  return incoming().keys().removeAll(['revision']).toSet() == all.toSet()
    && (!('revision' in incoming()) || isLatest(incoming().revision))
    && incoming().ownerUid == request.auth.uid
    && incoming().memberId == myId(incoming().orgId)
    && incoming().updatedAt == request.time;
}

// How a phone that lost the reply learns that its record landed: a write that changes nothing.
function isReplay() {
  return resource.data.ownerUid == request.auth.uid && incoming() == resource.data;
}

// For a week, work done before a deactivation is still taken.
function isLastDayWork(orgId, position, madeAt) {
  let member = me(orgId);
  return !member.active
    && hasPinnedFactor(member)
    && member.grants[position] in ['2', '4']
    && madeAt <= member.deactivatedAt
    && request.time.toMillis() < member.deactivatedAt + 7 * 24 * 60 * 60 * 1000;
}

function isText(value, max) { return value is string && value.size() <= max; }
function isInstant(value) { return value is int && value >= 0 && value < 4102444800000; }
function isDay(value) { return value.matches('[0-9]{4}-[0-9]{2}-[0-9]{2}'); }
function isUuid(value) { return value.matches('[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}'); }

function readsReceipt(receipt) {
  return (receipt.memberId == myId(receipt.orgId) && isMember(receipt.orgId))
    || (receipt.subjectType == 'announcement' && readsAll(receipt.orgId, ANNOUNCEMENTS()))
    || (receipt.subjectType == 'document' && readsAll(receipt.orgId, DOCUMENTS()))
    || (receipt.subjectType == 'coaching' && readsAll(receipt.orgId, COACHING()))
    || (receipt.subjectType == 'incident' && readsIncident(stored('incidents', receipt.subjectId)));
}

function acknowledgesOwnCompany(collection, receipt) {
  return stored(collection, receipt.subjectId).orgId == receipt.orgId;
}
function mayAcknowledge(receipt) {
  return receipt.subjectType == 'announcement'
      ? acknowledgesOwnCompany('announcements', receipt) && mayAcknowledgeAnnouncement(receipt)
    : receipt.subjectType == 'document'
      ? acknowledgesOwnCompany('documents', receipt) && mayAcknowledgeDocument(receipt)
    : receipt.subjectType == 'incident'
      ? acknowledgesOwnCompany('incidents', receipt) && mayAcknowledgeIncident(receipt)
    : receipt.subjectType == 'coaching'
      ? acknowledgesOwnCompany('coachingNotes', receipt) && mayAcknowledgeCoaching(receipt)
    : receipt.subjectType == 'route'
      && acknowledgesOwnCompany('routes', receipt) && readsOwn(receipt.orgId, DISPATCH());
}

match /receipts/{id} {
  function isWellFormed(receipt) {
    return receipt.version is int
      && id == [receipt.subjectType, receipt.subjectId, string(receipt.version), request.auth.uid].join('_')
      && (receipt.contentHash == null || isText(receipt.contentHash, 64))
      && (receipt.signatureId == null || isUuid(receipt.signatureId))
      && isInstant(receipt.acknowledgedAt);
  }

  allow read: if readsReceipt(resource.data);
  allow create: if isOwnedWith(['subjectType', 'subjectId', 'version', 'contentHash', 'signatureId', 'acknowledgedAt'])
    && isWellFormed(incoming())
    && mayAcknowledge(incoming());
  allow update: if isReplay();
}

match /files/{id} {
  function readsParent(file) {
    return file.parentType == 'inspections' ? readsInspectionFile(file)
      : file.parentType == 'channels' ? readsChannelFile(file)
      : file.parentType == 'incidents' ? readsIncident(stored('incidents', file.parentId))
      : file.parentType == 'receipts' ? readsAll(file.orgId, DOCUMENTS())
      : file.parentType == 'documents' && readsOwn(file.orgId, DOCUMENTS());
  }
  // An inspection's photos follow it, also in the week after a deactivation.
  function mayUpload(file) {
    return isMember(file.orgId)
      || (file.parentType == 'inspections' && isLastDayWork(file.orgId, INSPECTIONS(), 0));
  }

  allow read: if (resource.data.ownerUid == request.auth.uid && isMember(resource.data.orgId))
    || readsParent(resource.data);
  allow create: if isOwnedWith(['type', 'parentType', 'parentId', 'remotePath'])
    && isUuid(id)
    && incoming().type in ['jpg', 'svg']
    && incoming().parentType in ['inspections', 'channels', 'incidents', 'receipts']
    && isText(incoming().parentId, 400)
    && incoming().remotePath == null
    && mayUpload(incoming());
  allow update: if resource.data.ownerUid == request.auth.uid
    && incoming().diff(resource.data).affectedKeys().hasOnly(['remotePath', 'updatedAt'])
    && resource.data.remotePath in [null, incoming().remotePath]
    && incoming().remotePath.matches('([-_a-zA-Z0-9]{1,60}/){0,5}' + id)
    && incoming().updatedAt == request.time
    && mayUpload(resource.data);
}

match /pulses/{id} {
  allow read: if resource.data.audience in [resource.data.orgId, myId(resource.data.orgId)]
    && isMember(resource.data.orgId);
}
