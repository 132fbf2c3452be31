match /kennelSettings/{kennelId} {
  allow get: if hasRole(kennelId, 'admin');
}

match /writeUps/{runId} {
  allow get: if isSignedIn();
}

match /writeUpDrafts/{runId} {
  allow get: if hasRole(getRun(runId).kennelId, 'admin');
}

match /writeUpMailings/{runId} {
  allow get: if hasRole(getRun(runId).kennelId, 'admin');
}
