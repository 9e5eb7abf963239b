// A score names no member: it is theirs whose profile has its ID, as in domain/scores/matching.ts.
function readsScoresOf(orgId, holder) {
  return readsAll(orgId, SCORES())
    || (readsOwn(orgId, SCORES()) && holder is string && holder in [
      myId(orgId),
      stored('profiles', myId(orgId)).transporterId,
      stored('profiles', myId(orgId)).email.upper()
    ]);
}

function mayAcknowledgeCoaching(receipt) {
  return readsOwn(receipt.orgId, COACHING())
    && receipt.version == 1
    && stored('coachingNotes', receipt.subjectId).memberId == receipt.memberId;
}

match /scoreWeeks/{id} {
  allow read: if readsOwn(resource.data.orgId, SCORES());
}
match /scoreTargets/{id} {
  allow read: if readsOwn(resource.data.orgId, SCORES());
}
match /scorecardMappings/{id} {
  allow read: if writesAll(resource.data.orgId, SCORES());
}
match /scorePages/{id} {
  allow read: if readsAll(resource.data.orgId, SCORES());
}
match /weeklyScores/{id} {
  allow read: if readsScoresOf(resource.data.orgId, resource.data.transporterId);
}
match /badges/{id} {
  allow read: if readsScoresOf(resource.data.orgId, resource.data.holder);
}
match /coachingNotes/{id} {
  allow read: if readsRecord(resource.data, COACHING());
}
