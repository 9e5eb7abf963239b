function readsChannelFile(file) { return false; }
