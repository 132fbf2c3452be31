match /songs/{songId} {
  allow read: if isSignedIn();
}

match /runs/{runId}/songState/{stateId} {
  allow read: if isSignedIn();
}
