import { SECOND_MS } from '@packhorn/domain/constants';
import { decodeChunk } from '@packhorn/domain/tracking/track-chunk';
import { useMemo } from 'react';
import { useIsOnline } from '@/platform/network/connection';
import { usePendingPayloads } from '@/platform/outbox/outbox';
import { trackPointLane } from './track-point-lane';
import { useStopRecord, useTrackingSession } from './tracking-store';

/** Every point is briefly unsent, which is not worth showing. */
const NORMAL_UPLOAD_DELAY_MS = 8 * SECOND_MS;

export function useUnsentPointCount(runId: string, userId: string, now: number): number {
  const isOnline = useIsOnline();
  const payloads = usePendingPayloads(trackPointLane);
  const session = useTrackingSession(runId);
  const stopRecord = useStopRecord(runId, userId);
  const sentUntil = (session ?? stopRecord)?.sentUntil ?? 0;

  const unsentPoints = useMemo(
    () =>
      payloads
        .filter((payload) => payload.runId === runId)
        .flatMap(({ chunk }) => decodeChunk(chunk))
        .filter((point) => point.t > sentUntil),
    [payloads, runId, sentUntil],
  );
  const isDelayed = !isOnline || unsentPoints.some((point) => now - point.t > NORMAL_UPLOAD_DELAY_MS);
  return isDelayed ? unsentPoints.length : 0;
}
