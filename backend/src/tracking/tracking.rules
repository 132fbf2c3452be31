match /runs/{runId}/packMembers/{userId} {
  allow get: if isUser(userId);
  allow read: if canSeeRunMap(runId);
}

match /runs/{runId}/trackPoints/{chunkId} {
  function isOwnChunk(data) {
    return hasExactFields(data, ['userId', 'startAt', 'endAt', 'points', 'distanceM', 'batteryPercent', 'activity'])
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
      && !(data.userId in run.concealedHareIds)
      && !isBarred(run.kennelId);
  }

  // An identical retry also passes.
  function extendsChunk(stored, data) {
    return data.startAt == stored.startAt
      && data.points.size() >= stored.points.size()
      && data.points[0:stored.points.size()] == stored.points;
  }

  allow read: if canSeeRunMap(runId) || isUser(resource.data.userId);
  allow create, update: if isOwnChunk(request.resource.data)
    && acceptsChunk(getRun(runId), request.resource.data)
    && (resource == null || extendsChunk(resource.data, request.resource.data));
}
