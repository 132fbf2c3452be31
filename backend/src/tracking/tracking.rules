match /runs/{runId}/packMembers/{userId} {
  allow get: if isUser(userId);
  allow read: if canSeeRunMap(runId);
}

match /runs/{runId}/trackingRefusals/{userId} {
  allow get: if isUser(userId);
}

match /runs/{runId}/live/pack {
  allow get: if canSeeRunMap(runId);
}

function isOwnChunk(chunkId, data) {
  return hasExactFields(data, ['userId', 'startAt', 'endAt', 'points', 'distanceM', 'batteryPercent', 'activity', 'uploadedAt'])
    && data.uploadedAt == request.time
    && isUser(data.userId)
    && isId(chunkId)
    && chunkId.split('_')[0] == data.userId
    && isPastTimestamp(data.endAt)
    && isNumberInRange(data.startAt, data.endAt - {{TRACK_CHUNK_DURATION_MS}}, data.endAt)
    && isText(data.points, 1, {{tracking/track-chunk:TRACK_CHUNK_MAX_LENGTH}})
    && isNumberInRange(data.distanceM, 0, 1000000)
    && (data.batteryPercent == null || isNumberInRange(data.batteryPercent, 0, 100))
    && data.activity in ['moving', 'standing', 'finished'];
}

function acceptsChunk(run, data) {
  return run.cancelledAt == null
    && data.startAt >= run.startAt - {{TRACKING_OPENS_BEFORE_START_MS}}
    && data.endAt <= getFinishTime(run)
    && getNow() <= getFinishTime(run) + {{LATE_UPLOAD_WINDOW_MS}}
    && !isBarred(run.kennelId);
}

// An identical retry also passes.
function extendsChunk(stored, data) {
  return data.startAt == stored.startAt
    && data.endAt >= stored.endAt
    && data.points.size() >= stored.points.size()
    && data.points[0:stored.points.size()] == stored.points;
}

function isValidChunkWrite(runId, chunkId) {
  return isOwnChunk(chunkId, request.resource.data)
    && acceptsChunk(getRun(runId), request.resource.data)
    && (resource == null || extendsChunk(resource.data, request.resource.data));
}

match /runs/{runId}/trackPoints/{chunkId} {
  function isVisibleTracker() {
    let path = /databases/$(database)/documents/runs/$(runId)/packMembers/$(request.auth.uid);
    return exists(path)
      && get(path).data.get('hasTracked', false)
      && !(request.auth.uid in getRun(runId).concealedHareIds);
  }

  allow read: if canSeeRunMap(runId) || isUser(resource.data.userId);
  allow create, update: if isValidChunkWrite(runId, chunkId) && isVisibleTracker();
}

// The chunks of concealed hares, and of users whom the server has not listed as trackers.
match /runs/{runId}/privateTrackPoints/{chunkId} {
  allow read: if isUser(resource.data.userId);
  allow create, update: if isValidChunkWrite(runId, chunkId);
}
