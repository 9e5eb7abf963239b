function readsIncident(incident) { return false; }
function mayAcknowledgeIncident(receipt) { return false; }
