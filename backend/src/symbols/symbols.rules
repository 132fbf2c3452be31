match /kennels/{kennelId}/markTypes/{symbolId} {
  allow read: if true;
}
