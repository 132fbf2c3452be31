import { buildTrack, type Track } from '@packhorn/domain/tracking/track';
import { trackChunkSchema } from '@packhorn/domain/tracking/track-chunk';
import { decodeTrackPoints } from '@packhorn/domain/tracking/track-codec';
import { useMemo } from 'react';
import { mapRemote, type Remote } from '@/platform/firebase/remote';
import { useQuery } from '@/platform/firebase/use-live-data';

/** One runner's whole track. Stays `loading` while `userId` is null. */
export function useRunnerTrack(runId: string, userId: string | null): Remote<Track> {
  const chunks = useQuery(
    userId
      ? {
          collection: `runs/${runId}/trackPoints`,
          schema: trackChunkSchema,
          where: [['userId', '==', userId]],
        }
      : null,
  );
  return useMemo(
    () => mapRemote(chunks, (list) => buildTrack(list.flatMap((chunk) => decodeTrackPoints(chunk.points)))),
    [chunks],
  );
}
