match /memberships/{membershipId} {
  function isOwnMembership(data) {
    return isUser(data.userId) && membershipId == data.kennelId + '_' + data.userId && data.following is bool;
  }

  allow read: if isUser(resource.data.userId) || hasRole(resource.data.kennelId, 'member');
  allow create: if isOwnMembership(request.resource.data)
    && hasExactFields(request.resource.data, ['kennelId', 'userId', 'following'])
    && exists(/databases/$(database)/documents/kennels/$(request.resource.data.kennelId));
  allow update: if isOwnMembership(request.resource.data)
    && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['following']);
}
