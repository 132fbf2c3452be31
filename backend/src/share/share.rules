// The TV link, in `links/tv`, has no rule: an admin gets it from an endpoint.
match /runs/{runId}/links/follow {
  allow get: if isInPack(runId);
}
