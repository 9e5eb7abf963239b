// A former name counts, so that a rename doesn't get a queued record refused.
function isMyName(orgId, name) {
  return name == me(orgId).displayName || name in me(orgId).get('formerNames', []);
}

function isMyPair(uids) {
  return uids.size() == 2 && uids[0] < uids[1] && request.auth.uid in uids;
}
function isMyGroup(orgId, group) {
  return group.orgId == orgId && group.removedFrom == null && myId(orgId) in group.memberIds;
}
// Only a group takes a look-up: the id of any other channel says who is in it.
function chatsIn(orgId, channelId) {
  let direct = channelId.split('_direct_');
  return channelId == orgId + '_dispatch'
    || (direct.size() == 2
      ? direct[0] == orgId && isMyPair(direct[1].split('_'))
      : isMyGroup(orgId, stored('channels', channelId)));
}
function readsChannel(orgId, channelId) {
  return channelId == orgId + '_broadcast'
    ? readsOwn(orgId, BROADCAST())
    : readsOwn(orgId, CHAT()) && chatsIn(orgId, channelId);
}
function postsIn(orgId, channelId) {
  return channelId == orgId + '_broadcast'
    ? writesAll(orgId, BROADCAST())
    : writesOwn(orgId, CHAT()) && chatsIn(orgId, channelId);
}
function readsChannelFile(file) { return readsChannel(file.orgId, file.parentId); }

match /channels/{channelId} {
  function lists(entry) { return entry in resource.data.memberIds; }

  allow read: if (lists(myId(resource.data.orgId)) || lists('@chat')) && readsOwn(resource.data.orgId, CHAT());
  allow read: if lists('@broadcast') && readsOwn(resource.data.orgId, BROADCAST());
}

match /channels/{channelId}/messages/{id} {
  function isWellFormed(message) {
    return isUuid(id)
      && message.channelId == channelId
      && isText(message.text, 2000)
      && (message.imageId == null ? message.text.size() > 0 : isUuid(message.imageId))
      && message.sentAt == request.time
      && message.sequence is int
      && isMyName(message.orgId, message.senderName);
  }

  allow read: if readsChannel(resource.data.orgId, channelId);
  allow create: if isOwnedWith(['channelId', 'senderName', 'text', 'imageId', 'sentAt', 'sequence'])
    && postsIn(incoming().orgId, channelId)
    && isWellFormed(incoming());
  allow update: if isReplay();
}

match /cursors/{id} {
  function isWellFormed(cursor) {
    return id == cursor.memberId + '_' + cursor.channelId
      && cursor.readUpTo >= 0
      && cursor.readUpTo <= request.time.toMillis()
      && cursor.muted is bool
      && isMyName(cursor.orgId, cursor.readerName);
  }

  allow read: if (resource.data.memberId == myId(resource.data.orgId) && isMember(resource.data.orgId))
    || readsChannel(resource.data.orgId, resource.data.channelId);
  allow create, update: if isOwnedWith(['channelId', 'readerName', 'readUpTo', 'muted'])
    && readsChannel(incoming().orgId, incoming().channelId)
    && isWellFormed(incoming());
}
