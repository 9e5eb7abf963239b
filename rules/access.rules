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
  allow read: if readsRecord(resource.data, MEMBERS());
}
match /phones/{id} {
  allow read: if (resource.data.memberId == myId(resource.data.orgId) && isMember(resource.data.orgId))
    || (resource.data.hidden == false && readsAll(resource.data.orgId, MEMBERS()));
}
match /permissions/{id} {
  allow read: if readsAll(resource.data.orgId, PERMISSIONS());
}
match /auditEntries/{id} {
  allow read: if readsAll(resource.data.orgId, COMPANY());
}
