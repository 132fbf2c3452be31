match /users/{userId} {
  function isValidPrefixList(prefixes) {
    return prefixes is list && prefixes.size() <= 400 && prefixes.join('').size() <= 10000;
  }

  function isValidProfile(data) {
    return data.keys().hasOnly(['hashName', 'searchName', 'searchPrefixes', 'homeKennelId', 'createdAt'])
      && isText(data.hashName, 1, {{HASH_NAME_MAX_LENGTH}})
      && data.hashName.trim().size() > 0
      && isText(data.searchName, 0, 400)
      && isValidPrefixList(data.get('searchPrefixes', []))
      && (data.homeKennelId == null || isId(data.homeKennelId))
      && data.createdAt is int;
  }

  allow read: if isSignedIn();
  allow create, update: if isUser(userId) && isValidProfile(request.resource.data);
}

match /userSettings/{userId} {
  function isValidSettings(data) {
    return hasExactFields(data, ['authSubject', 'email', 'distanceUnit', 'blockedUserIds'])
      && data.authSubject == userId
      && (data.email == null || isText(data.email, 3, 320))
      && data.distanceUnit in ['km', 'mi']
      && data.blockedUserIds is list
      && data.blockedUserIds.size() <= 1000;
  }

  allow read: if isUser(userId);
  allow create, update: if isUser(userId) && isValidSettings(request.resource.data);
}
