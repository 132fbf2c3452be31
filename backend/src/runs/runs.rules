match /runs/{runId} {
  allow read: if isSignedIn();
  allow get: if isTvOfRun(runId);
}

match /rsvps/{rsvpId} {
  function isOwnRsvp(data) {
    return hasExactFields(data, ['runId', 'userId', 'state', 'updatedAt'])
      && isUser(data.userId)
      && rsvpId == data.runId + '_' + data.userId
      && data.state in ['going', 'notGoing']
      && data.updatedAt is int;
  }

  function acceptsRsvps(run) {
    return run.cancelledAt == null && getNow() < getFinishTime(run) && !isBarred(run.kennelId);
  }

  allow read: if isSignedIn();
  allow create, update: if isOwnRsvp(request.resource.data) && acceptsRsvps(getRun(request.resource.data.runId));
}
