function isOwnDetail(record) {
  return record.memberId == myId(record.orgId) && isMember(record.orgId);
}

match /accounts/{uid} {
  allow get: if request.auth.uid == uid;
}
match /orgs/{orgId} {
  allow get: if isMember(orgId);
}
match /members/{id} {
  allow read: if readsOwn(resource.data.orgId, MEMBERS())
    || (resource.data.userId == request.auth.uid && isMember(resource.data.orgId));
}
match /profiles/{id} {
  allow read: if isOwnDetail(resource.data) || readsAll(resource.data.orgId, MEMBERS());
}
match /phones/{id} {
  allow read: if isOwnDetail(resource.data)
    || (resource.data.hidden == false && readsAll(resource.data.orgId, MEMBERS()));
}
match /permissions/{id} {
  allow read: if readsAll(resource.data.orgId, PERMISSIONS());
}
match /auditEntries/{id} {
  allow read: if readsAll(resource.data.orgId, COMPANY());
}
