function readsInspectionFile(file) { return readsAll(file.orgId, INSPECTIONS()); }

match /vehicles/{id} {
  allow read: if readsOwn(resource.data.orgId, FLEET());
}
