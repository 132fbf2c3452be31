import { isLiveFix } from '@packhorn/domain/marks/dropping';
import type { Fix } from '@packhorn/domain/tracking/track-point';
import { useState } from 'react';
import { getNow } from '@/platform/clock';

/** Returns `fix` if it is where the user is now. */
export function keepIfLive(fix: Fix | null): Fix | null {
  return fix && isLiveFix(fix, getNow()) ? fix : null;
}

/** The fix that was live on mount, or else the first live one after that. It does not follow the user further. */
export function useFirstLiveFix(fix: Fix | null): Fix | null {
  const [firstFix, setFirstFix] = useState<Fix | null>(null);
  const liveFix = firstFix ?? keepIfLive(fix);
  if (liveFix !== firstFix) setFirstFix(liveFix);
  return liveFix;
}
