function isMineAlone(record) {
  return record.memberId == myId(record.orgId) && isMember(record.orgId);
}

match /notifications/{id} {
  allow read: if isMineAlone(resource.data);
}
match /inboxMarks/{id} {
  allow read: if isMineAlone(resource.data);
  allow create, update: if isOwnedWith(['seenUpTo'])
    && id == incoming().memberId
    && isInstant(incoming().seenUpTo)
    && isMember(incoming().orgId);
}
match /pushPreferences/{id} {
  allow read: if isMineAlone(resource.data);
  allow create, update: if isOwnedWith(['muted'])
    && id == incoming().memberId
    && incoming().muted is list
    && incoming().muted.size() <= 10
    && incoming().muted.hasOnly(['schedule', 'dispatch', 'chat', 'announcements', 'documents',
      'incidents', 'scores', 'timeclock', 'fleet', 'weather'])
    && isMember(incoming().orgId);
}
