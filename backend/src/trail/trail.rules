function getTrailState(runId) {
  let path = /databases/$(database)/documents/runs/$(runId)/trailState/current;
  return exists(path) ? get(path).data : {};
}

function getRevealMode(runId) {
  return getTrailState(runId).get('revealMode', 'now');
}

function isCallerLost(runId) {
  let path = /databases/$(database)/documents/runs/$(runId)/lostAlerts/$(request.auth.uid);
  return isSignedIn() && exists(path) && get(path).data.resolved == false;
}

// Decided when a document is read, so it does not matter in which order marks and a change of mode arrive.
function canSeeWholeTrail(runId) {
  return getRevealMode(runId) == 'now'
    || (getRun(runId).cancelledAt == null && getNow() >= getFinishTime(getRun(runId)))
    || isHare(runId)
    || isCallerLost(runId);
}

// A delete can be a retry, or can replace a create that was never sent.
function isOwnOrMissing(stored) {
  return isSignedIn() && (stored == null || isUser(stored.data.userId));
}

match /runs/{runId}/trailState/current {
  allow get: if canSeeRunMap(runId);
}

match /runs/{runId}/trailLines/{lineId} {
  function isOwnLine(data) {
    return hasExactFields(data, ['userId', 'name', 'color', 'path', 'updatedAt'])
      && isUser(data.userId)
      && isId(lineId)
      && isText(data.name, 1, {{trail/trail-line:LINE_NAME_MAX_LENGTH}})
      && data.color in {{symbols/symbol:CHALK_COLORS}}
      && isText(data.path, 1, {{trail/trail-line:ENCODED_PATH_MAX_LENGTH}})
      && isPastTimestamp(data.updatedAt);
  }

  allow read: if canSeeRunMap(runId) && canSeeWholeTrail(runId);
  allow create, update: if isOwnLine(request.resource.data)
    && isOwnOrMissing(resource)
    && isHare(runId)
    && getRun(runId).cancelledAt == null;
}

match /runs/{runId}/uncoveredLines/{lineId} {
  allow read: if canSeeRunMap(runId) && getRevealMode(runId) == 'progressive';
}
