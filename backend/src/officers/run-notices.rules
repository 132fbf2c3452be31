match /runNotices/{noticeId} {
  allow read: if isUser(resource.data.userId);
  // The notice may already have been dismissed on another device.
  allow delete: if resource == null ? isSignedIn() : isUser(resource.data.userId);
}
