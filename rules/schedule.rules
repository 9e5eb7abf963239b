match /shifts/{id} {
  allow read: if readsRecord(resource.data, SCHEDULE());
}
match /timeOffRequests/{id} {
  allow read: if readsRecord(resource.data, TIME_OFF());
}
match /availability/{id} {
  allow read: if readsRecord(resource.data, AVAILABILITY());
}
