match /attendance/{attendanceId} {
  allow read: if isUser(resource.data.userId) || hasRole(resource.data.kennelId, 'cashier');
}

match /charges/{chargeId} {
  allow read: if isUser(resource.data.userId) || hasRole(resource.data.kennelId, 'cashier');
}
