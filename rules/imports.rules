match /importedValues/{id} {
  function importsIt(record) {
    let positions = {'roster': MEMBERS(), 'vehicles': FLEET(), 'routes': DISPATCH(), 'schedule': SCHEDULE()};
    return writesAll(record.orgId, positions[record.kind]);
  }

  allow read: if importsIt(resource.data);
}
