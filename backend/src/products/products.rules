match /products/{productId} {
  allow read: if isSignedIn();
}
