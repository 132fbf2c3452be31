match /runs/{runId}/marks/{markId} {
  function hasMarkFields(data) {
    let fields = ['userId', 'typeId', 'meaning', 'lat', 'lng', 'at', 'official', 'note', 'bearingDeg'];
    return data.keys().hasAll(fields)
      && (resource != null || data.keys().hasOnly(fields))
      && isId(markId)
      && isId(data.typeId)
      && hasPosition(data)
      && isPastTimestamp(data.at)
      && data.official is bool
      && isText(data.note, 0, {{marks/mark:MARK_NOTE_MAX_LENGTH}})
      && (data.bearingDeg == null || isNumberInRange(data.bearingDeg, 0, 360));
  }

  // A retired symbol passes, because the mark may have been dropped offline before it was retired.
  function usesKennelSymbol(run, data) {
    let builtInMeanings = {{symbols/legend:BUILT_IN_MEANINGS}};
    return data.meaning == (data.typeId in builtInMeanings
      ? builtInMeanings[data.typeId]
      : get(/databases/$(database)/documents/kennels/$(run.kennelId)/markTypes/$(data.typeId)).data.meaning);
  }

  // An unofficial mark is always visible, so it would give away a concealed hare's position.
  function acceptsPackMark(run, data) {
    return isInPack(runId)
      && !(data.userId in run.concealedHareIds)
      && isNumberInRange(data.at, run.startAt - {{TRACKING_OPENS_BEFORE_START_MS}}, getFinishTime(run))
      && getNow() <= getFinishTime(run) + {{LATE_UPLOAD_WINDOW_MS}};
  }

  function acceptsMark(run, data) {
    return isUser(data.userId)
      && hasMarkFields(data)
      && run.cancelledAt == null
      && (data.official ? isHare(runId) : acceptsPackMark(run, data));
  }

  function isMarkVisible(data) {
    return data.official == false
      || data.meaning == 'hazard'
      || (data.uncoveredAt > 0 && getRevealMode(runId) == 'progressive');
  }

  allow read: if canSeeRunMap(runId) && (canSeeWholeTrail(runId) || isMarkVisible(resource.data));

  allow create: if acceptsMark(getRun(runId), request.resource.data)
    && usesKennelSymbol(getRun(runId), request.resource.data)
    && !getTrailState(runId).get('isAtMarkLimit', false);

  // An identical retry also passes.
  allow update: if acceptsMark(getRun(runId), request.resource.data)
    && request.resource.data.diff(resource.data).affectedKeys().hasOnly(['lat', 'lng', 'note', 'bearingDeg']);

  allow delete: if isOwnOrMissing(resource);
}
