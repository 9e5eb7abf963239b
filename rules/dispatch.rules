match /routes/{id} {
  allow read: if readsRecord(resource.data, DISPATCH());
}
match /callOuts/{id} {
  allow read: if readsRecord(resource.data, DISPATCH());
}
