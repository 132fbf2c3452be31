match /runs/{runId}/lostAlerts/{userId} {
  function hasValidFix(data) {
    return data.fixAt == null
      ? data.lat == null && data.lng == null
      : hasPosition(data) && isNumberInRange(data.fixAt, 0, data.at);
  }

  function isOwnAlert(data) {
    return isUser(userId)
      && hasExactFields(data, ['userId', 'lat', 'lng', 'fixAt', 'raisedAt', 'at', 'resolved'])
      && data.userId == userId
      && isPastTimestamp(data.at)
      && hasValidFix(data)
      && isNumberInRange(data.raisedAt, 0, data.at)
      && data.resolved is bool;
  }

  // A visitor who never started tracking can be lost too.
  function isAlertNearStart(run, data) {
    return run.start != null
      && data.fixAt != null
      && latlng.value(data.lat, data.lng).distance(latlng.value(run.start.lat, run.start.lng)) <= {{PACK_JOIN_RADIUS_M}};
  }

  function acceptsAlert(run, data) {
    return run.cancelledAt == null
      && getNow() >= run.startAt - {{TRACKING_OPENS_BEFORE_START_MS}}
      && getNow() <= getFinishTime(run) + {{lost/lost-alert:LOST_ALERT_OPEN_AFTER_FINISH_MS}}
      && !isBarred(run.kennelId)
      && (isInPack(runId) || isAlertNearStart(run, data));
  }

  function resolvesAlert(stored, data) {
    return data.resolved == true && data.diff(stored).affectedKeys().hasOnly(['resolved']);
  }

  allow get: if isUser(userId);
  allow read: if isInPack(runId);
  allow update: if isUser(userId) && resolvesAlert(resource.data, request.resource.data);
  // An identical retry passes, but cannot reopen an alert that was resolved in between.
  allow create, update: if isOwnAlert(request.resource.data)
    && acceptsAlert(getRun(runId), request.resource.data)
    && (resource == null || request.resource.data.at > resource.data.at || request.resource.data == resource.data);
}
