function mayAcknowledgeCoaching(receipt) { return false; }
