match /fuelStations/{id} {
  allow read: if readsOwn(resource.data.orgId, FUEL());
}
