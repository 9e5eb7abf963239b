match /shifts/{id} {
  allow read: if readsRecord(resource.data, SCHEDULE());
}
// For planners only, even in a company whose drivers may read the whole schedule.
match /shiftDrafts/{id} {
  allow read: if writesAll(resource.data.orgId, SCHEDULE());
}
match /timeOffRequests/{id} {
  allow read: if readsRecord(resource.data, TIME_OFF());
}
match /availability/{id} {
  function holdsStates(stated) {
    return stated is map && stated.values().hasOnly(['available', 'preferred', 'unavailable']);
  }

  allow read: if readsRecord(resource.data, AVAILABILITY());
  allow create, update: if isOwnedWith(['weekly', 'dates'])
    && id == myId(incoming().orgId)
    && holdsStates(incoming().weekly)
    && incoming().weekly.keys().hasOnly(['0', '1', '2', '3', '4', '5', '6'])
    && holdsStates(incoming().dates)
    && incoming().dates.size() <= 400
    && incoming().dates.keys().join('').matches('([0-9]{4}-[0-9]{2}-[0-9]{2})*')
    && incoming().dates.keys().join('').size() == 10 * incoming().dates.size()
    && writesOwn(incoming().orgId, AVAILABILITY());
}
