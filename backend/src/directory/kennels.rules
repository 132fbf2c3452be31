match /kennels/{kennelId} {
  allow read: if true;
}
