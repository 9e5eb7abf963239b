function mayAcknowledgeDocument(receipt) { return false; }
