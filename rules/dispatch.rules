match /routes/{id} {
  allow read: if readsRecord(resource.data, DISPATCH());
}
