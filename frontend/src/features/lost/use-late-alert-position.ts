import { MINUTE_MS } from '@packhorn/domain/constants';
import { getAlertPosition } from '@packhorn/domain/lost/lost-alert';
import type { Fix } from '@packhorn/domain/tracking/track-point';
import { useEffect, useEffectEvent } from 'react';
import { getNow } from '@/platform/clock';
import type { OwnLostAlert } from './use-own-lost-alert';

/** A later fix may be at the user's home. */
const MAX_POSITION_DELAY_MS = 15 * MINUTE_MS;

/** Adds the first `fix` to an alert that was sent without a position. */
export function useLateAlertPosition(ownAlert: OwnLostAlert, fix: Fix | null): void {
  const addPosition = useEffectEvent((position: Fix) => {
    const { openAlert, status } = ownAlert;
    if (!openAlert || getAlertPosition(openAlert) || status === 'refused') return;
    if (getNow() - openAlert.at <= MAX_POSITION_DELAY_MS) ownAlert.sendAlert(position);
  });
  useEffect(() => {
    if (fix) addPosition(fix);
  }, [fix]);
}
