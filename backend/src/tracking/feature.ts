import { runSchema } from '@packhorn/domain/runs/run';
import { deleteTrackEndpoint } from '@packhorn/domain/tracking/endpoints';
import { trackChunkSchema } from '@packhorn/domain/tracking/track-chunk';
import { onDocumentCreated, onDocumentUpdated } from 'firebase-functions/firestore';
import { updatePhotoVisibility } from '../photos/photo-visibility';
import { createHandler } from '../platform/api';
import { parseDocument } from '../platform/documents';
import type { BackendFeature } from '../platform/feature';
import { deleteTrack } from './delete-track';
import { joinPack } from './join-pack';
import { createPublishPackFunction } from './publish-pack-function';
import { updateTrackVisibility } from './track-visibility';

export const trackingFeature: BackendFeature = {
  handlers: [
    createHandler(deleteTrackEndpoint, async ({ runId }, { db, caller }) => {
      await deleteTrack(db, runId, caller.userId);
      return null;
    }),
  ],
  createFunctions: (getContext) => ({
    onPrivateTrackChunkCreated: onDocumentCreated(
      { document: 'runs/{runId}/privateTrackPoints/{chunkId}', retry: true },
      async (event) => {
        const chunk = parseDocument(event.data, trackChunkSchema);
        if (!chunk) return;
        await joinPack(getContext().db, event.params.runId, chunk.userId);
        await updateTrackVisibility(getContext().db, event.params.runId, chunk.userId);
      },
    ),

    publishPack: createPublishPackFunction(getContext),

    onConcealedHaresChanged: onDocumentUpdated({ document: 'runs/{runId}', retry: true }, async (event) => {
      const before = parseDocument(event.data?.before, runSchema)?.concealedHareIds ?? [];
      const after = parseDocument(event.data?.after, runSchema)?.concealedHareIds ?? [];
      const changedIds = [...before, ...after].filter((id) => before.includes(id) !== after.includes(id));
      for (const hareId of changedIds) {
        await updateTrackVisibility(getContext().db, event.params.runId, hareId);
        await updatePhotoVisibility(getContext().db, event.params.runId, hareId);
      }
    }),
  }),
};
