match /notifications/{id} {
  allow read: if resource.data.memberId == myId(resource.data.orgId) && isMember(resource.data.orgId);
}
