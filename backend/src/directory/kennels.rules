match /kennels/{kennelId} {
  allow read: if true;
}

match /directory/manifest {
  allow get: if true;
}

match /directoryShards/{shardId} {
  allow get: if true;
}

match /kennelInvites/{kennelId} {
  allow get: if hasRole(kennelId, 'admin');
}

match /kennelClaims/{claimId} {
  allow read: if isUser(resource.data.userId);
}
