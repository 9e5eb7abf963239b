function mayAcknowledgeAnnouncement(receipt) { return false; }
