import type { Fix } from '@packhorn/domain/tracking/track-point';
import { getNow } from '../clock';

/** Converts `fix.t` to server time. A provider stamps a fix with either the phone's clock or GPS time, which needs no offset. */
export function correctFixTime(fix: Fix): Fix {
  const now = getNow();
  const correctedTime = fix.t + now - Date.now();
  return Math.abs(correctedTime - now) < Math.abs(fix.t - now) ? { ...fix, t: correctedTime } : fix;
}
