import { trackChunkSchema } from '@packhorn/domain/tracking/track-chunk';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { parseDocument } from '../platform/documents';
import type { BackendFeature } from '../platform/feature';
import { joinPack } from './join-pack';

export const trackingFeature: BackendFeature = {
  createFunctions: (getContext) => ({
    onTrackChunkCreated: onDocumentCreated('runs/{runId}/trackPoints/{chunkId}', async (event) => {
      const chunk = parseDocument(event.data, trackChunkSchema);
      if (chunk) await joinPack(getContext().db, event.params.runId, chunk);
    }),
  }),
};
