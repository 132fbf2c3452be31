import { onRequest } from 'firebase-functions/https';
import type { BackendFeature } from '../platform/feature';
import { handleMediaRequest } from './media-requests';

export const photosFeature: BackendFeature = {
  createFunctions: (getContext) => ({
    media: onRequest({ cors: true, memory: '1GiB' }, (request, response) =>
      handleMediaRequest(request, response, getContext()),
    ),
  }),
};
