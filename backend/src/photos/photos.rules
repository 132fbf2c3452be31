// `runs/{runId}/media` has no rule: only the media function reads and writes the bytes.
match /runs/{runId}/photos/{photoId} {
  function isOwnPhoto(data) {
    return hasExactFields(data, ['userId', 'key', 'lat', 'lng', 'caption', 'takenAt', 'postedAt'])
      && isUser(data.userId)
      && isText(data.caption, 0, {{photos/photo:CAPTION_MAX_LENGTH}})
      && isPastTimestamp(data.postedAt)
      && isNumberInRange(data.takenAt, 0, data.postedAt);
  }

  function refersToOwnUpload(data) {
    let media = get(/databases/$(database)/documents/runs/$(runId)/media/$(photoId)).data;
    return media.userId == data.userId && media.key == data.key;
  }

  // The position of a concealed hare's photo would reveal the hidden trail.
  function hasAllowedPosition(data) {
    return (data.lat == null && data.lng == null)
      || (hasPosition(data) && !(data.userId in getRun(runId).concealedHareIds));
  }

  allow read: if canSeeRunMap(runId);
  allow create: if isInPack(runId)
    && isOwnPhoto(request.resource.data)
    && refersToOwnUpload(request.resource.data)
    && hasAllowedPosition(request.resource.data);
  // Only an identical retry. Deletion goes through the media function, which also deletes the bytes.
  allow update: if isUser(resource.data.userId) && request.resource.data == resource.data;
}
