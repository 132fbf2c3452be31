// A phone that has lost its sign-in checks whether the account was deleted, in order to erase its own files.
match /accountDeletions/{userId} {
  allow get: if true;
}
