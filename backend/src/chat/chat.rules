match /chats/{chatId} {
  // A chat id is run_{runId}, kennel_{kennelId} or direct_{lowerUserId}_{higherUserId}.
  function getKind() {
    return chatId.split('_')[0];
  }

  function getIdSuffix() {
    return chatId[getKind().size() + 1:chatId.size()];
  }

  function isKennelChatMember(kennelId) {
    return hasRole(kennelId, 'member') || (getMembership(kennelId).get('following', false) && !isBarred(kennelId));
  }

  function isRunChatMember(runId) {
    let rsvpPath = /databases/$(database)/documents/rsvps/$(runId + '_' + request.auth.uid);
    let selfAttendancePath = /databases/$(database)/documents/attendance/$('self_' + runId + '_' + request.auth.uid);
    return !isBarred(getRun(runId).kennelId)
      && (isInPack(runId) || (exists(rsvpPath) && get(rsvpPath).data.state == 'going') || exists(selfAttendancePath));
  }

  function isDirectChatMember(userIds) {
    return userIds.size() == 2 && userIds[0] < userIds[1] && request.auth.uid in userIds;
  }

  function isChatMember() {
    return isSignedIn()
      && ((getKind() == 'kennel' && isKennelChatMember(getIdSuffix()))
        || (getKind() == 'run' && isRunChatMember(getIdSuffix()))
        || (getKind() == 'direct' && isDirectChatMember(getIdSuffix().split('_'))));
  }

  // Also false for a deleted account, which has no settings.
  function acceptsMessagesFrom(userId, senderId) {
    return !(senderId in get(/databases/$(database)/documents/userSettings/$(userId)).data.blockedUserIds);
  }

  function isUnblockedPair(userIds) {
    return acceptsMessagesFrom(userIds[0], userIds[1]) && acceptsMessagesFrom(userIds[1], userIds[0]);
  }

  allow get: if isChatMember();
  allow list: if isSignedIn() && request.auth.uid in resource.data.memberIds;

  match /messages/{messageId} {
    function isOwnMessage(data) {
      return hasExactFields(data, ['userId', 'body', 'at'])
        && isId(messageId)
        && isUser(data.userId)
        && isText(data.body, 1, {{chat/message:MESSAGE_MAX_LENGTH}})
        && data.body.trim().size() > 0
        && isPastTimestamp(data.at);
    }

    // A retry after a lost acknowledgement carries a new timestamp.
    function isRetry() {
      return request.resource.data.diff(resource.data).affectedKeys().hasOnly(['at']);
    }

    allow read: if isChatMember();
    allow create, update: if isOwnMessage(request.resource.data)
      && (resource == null || isRetry())
      && isChatMember()
      && (getKind() != 'direct' || isUnblockedPair(getIdSuffix().split('_')));
    // Deleting a missing message succeeds, for a retry and for a message that was never sent.
    allow delete: if resource == null ? isSignedIn() : isUser(resource.data.userId);
  }
}
