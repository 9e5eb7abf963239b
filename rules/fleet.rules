function readsInspectionFile(file) { return readsAll(file.orgId, INSPECTIONS()); }

match /vehicles/{id} {
  allow read: if readsOwn(resource.data.orgId, FLEET());
}

match /statusChanges/{id} {
  allow read: if readsAll(resource.data.orgId, FLEET());
}

match /defects/{id} {
  allow read: if readsAll(resource.data.orgId, FLEET());
}

match /damages/{id} {
  allow read: if readsAll(resource.data.orgId, FLEET());
}

match /inspectionKits/{id} {
  allow read: if writesOwn(resource.data.orgId, INSPECTIONS()) || readsAll(resource.data.orgId, FLEET());
}

match /inspectionFlags/{id} {
  allow read: if readsAll(resource.data.orgId, INSPECTIONS());
}

// Rules can't walk a list, so each item and mark is checked by the schema of whoever reads it.
match /inspections/{id} {
  function isWellFormed(inspection) {
    return inspection.vehicleId.matches('[^/]{1,400}')
      && isText(inspection.vehicleLabel, 400)
      && inspection.phase in ['pre', 'post']
      && isDay(inspection.date)
      && inspection.items is list && inspection.items.size() <= 40
      && inspection.damageMarks is list && inspection.damageMarks.size() <= 40
      && inspection.photos.keys().hasOnly(['front', 'left', 'rear', 'right'])
      && isInstant(inspection.submittedAt);
  }

  allow read: if readsRecord(resource.data, INSPECTIONS());
  allow create: if isOwnedWith(['vehicleId', 'vehicleLabel', 'phase', 'date', 'items', 'damageMarks', 'photos', 'submittedAt'])
    && isUuid(id)
    && isWellFormed(incoming())
    && (writesOwn(incoming().orgId, INSPECTIONS())
      || isLastDayWork(incoming().orgId, INSPECTIONS(), incoming().submittedAt));
  allow update: if isReplay();
}
