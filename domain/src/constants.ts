export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const RUN_MAX_DURATION_MS = 6 * HOUR_MS;
export const TRACKING_OPENS_BEFORE_START_MS = 2 * HOUR_MS;
/** How long after the finish a record made during the run may still be uploaded. */
export const LATE_UPLOAD_WINDOW_MS = 48 * HOUR_MS;
/** How far ahead of the server's clock a client timestamp may be. */
export const MAX_CLOCK_SKEW_MS = 2 * MINUTE_MS;

export const MOVING_POINT_INTERVAL_MS = 5 * SECOND_MS;
export const STILL_POINT_INTERVAL_MS = 30 * SECOND_MS;
export const POSITION_STALE_AFTER_MS = 2 * MINUTE_MS;
export const TRACK_CHUNK_DURATION_MS = 2 * MINUTE_MS;

export const PACK_JOIN_RADIUS_M = 10_000;
export const MAX_TRACKERS_PER_RUN = 500;
export const NEARBY_RUN_RADIUS_M = 100_000;

export const SHARE_LINK_VALID_AFTER_FINISH_MS = 12 * HOUR_MS;

export const HASH_NAME_MAX_LENGTH = 40;
