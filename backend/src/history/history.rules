match /priorRuns/{priorRunsId} {
  function isOwnCount(data) {
    return hasExactFields(data, ['kennelId', 'userId', 'runCount'])
      && isUser(data.userId)
      && priorRunsId == data.kennelId + '_' + data.userId
      && data.runCount is int
      && isNumberInRange(data.runCount, 1, {{history/prior-runs:MAX_PRIOR_RUN_COUNT}})
      && exists(/databases/$(database)/documents/kennels/$(data.kennelId));
  }

  allow read, delete: if isUser(resource.data.userId);
  allow create, update: if isOwnCount(request.resource.data);
}
