match /weatherAlerts/{id} {
  // No permission hides a safety warning.
  allow read: if isMember(resource.data.orgId);
}
