// A TV token is authenticated, but it is not a user.
function isSignedIn() {
  return request.auth != null && !('tvRunId' in request.auth.token);
}

// An ID token outlives its deleted account by up to an hour, and must not write in that time.
function isUser(userId) {
  return isSignedIn()
    && request.auth.uid == userId
    && (request.method in ['get', 'list'] || !exists(/databases/$(database)/documents/accountDeletions/$(userId)));
}

function getNow() {
  return request.time.toMillis();
}

function hasExactFields(data, fields) {
  return data.keys().hasAll(fields) && data.keys().hasOnly(fields);
}

function isText(value, minLength, maxLength) {
  return value is string && value.size() >= minLength && value.size() <= maxLength;
}

function isId(value) {
  return value is string && value.matches('[A-Za-z0-9_-]{1,200}');
}

function isNumberInRange(value, min, max) {
  return value is number && value >= min && value <= max;
}

function hasPosition(data) {
  return isNumberInRange(data.lat, -90, 90) && isNumberInRange(data.lng, -180, 180);
}

function isPastTimestamp(value) {
  return isNumberInRange(value, 0, getNow() + {{MAX_CLOCK_SKEW_MS}});
}

function getMembership(kennelId) {
  let path = /databases/$(database)/documents/memberships/$(kennelId + '_' + request.auth.uid);
  return exists(path) ? get(path).data : {};
}

function isBarred(kennelId) {
  return getMembership(kennelId).get('isBarred', false);
}

// `admin` implies every role, and every role implies `member`.
function grantsRole(membership, role) {
  let roles = membership.get('roles', []);
  return !membership.get('isBarred', false) && (role == 'member' ? roles.size() > 0 : roles.hasAny([role, 'admin']));
}

function hasRole(kennelId, role) {
  return isSignedIn() && grantsRole(getMembership(kennelId), role);
}

function getRun(runId) {
  return get(/databases/$(database)/documents/runs/$(runId)).data;
}

function getFinishTime(run) {
  return run.finishedAt != null ? run.finishedAt : run.startAt + {{RUN_MAX_DURATION_MS}};
}

function isHare(runId) {
  return isSignedIn() && request.auth.uid in getRun(runId).hareIds && !isBarred(getRun(runId).kennelId);
}

function isInPack(runId) {
  return isSignedIn()
    && !isBarred(getRun(runId).kennelId)
    && (hasRole(getRun(runId).kennelId, 'member')
      || request.auth.uid in getRun(runId).hareIds
      || exists(/databases/$(database)/documents/runs/$(runId)/packMembers/$(request.auth.uid)));
}

function isTvOfRun(runId) {
  return request.auth != null
    && request.auth.token.get('tvRunId', null) == runId
    && getNow() <= getFinishTime(getRun(runId)) + {{SHARE_LINK_VALID_AFTER_FINISH_MS}};
}

function canSeeRunMap(runId) {
  return isInPack(runId) || isTvOfRun(runId);
}
