import { MINUTE_MS } from '@packhorn/domain/constants';
import { getMediaPath } from '@packhorn/domain/photos/media-path';
import { UserError } from '@packhorn/domain/user-error';
import type { Auth } from 'firebase/auth';
import { z } from 'zod';
import { OfflineError } from '../errors';
import { fetchJson } from '../network/fetch-json';
import type { MediaStore } from './media-store';

const REQUEST_TIMEOUT_MS = 2 * MINUTE_MS;
/** Repeating a request that got one of these cannot succeed. */
const REFUSAL_STATUSES = [400, 403, 404];

const uploadResponseSchema = z.object({ key: z.string() });
const refusalSchema = z.object({ message: z.string() });

/** A client of the `media` function, which the Hosting site at `origin` serves. */
export function createHttpMediaStore(origin: string, auth: Auth): MediaStore {
  async function sendRequest(method: 'PUT' | 'DELETE', path: string, body?: BodyInit): Promise<unknown> {
    await auth.authStateReady();
    const headers = {
      Authorization: `Bearer ${(await auth.currentUser?.getIdToken()) ?? ''}`,
      'Content-Type': 'application/octet-stream',
    };
    const { status, json } = await fetchJson(
      `${origin}/media/${path}`,
      { method, headers, body },
      REQUEST_TIMEOUT_MS,
    );
    if (REFUSAL_STATUSES.includes(status)) throw new UserError(refusalSchema.parse(json).message);
    if (status !== 200) throw new OfflineError(`The media function responded with status ${status}.`);
    return json;
  }

  return {
    async put({ runId, photoId, bytes }) {
      return uploadResponseSchema.parse(await sendRequest('PUT', `${runId}/${photoId}`, bytes)).key;
    },
    url: (key, variant) => origin + getMediaPath(key, variant),
    async delete(key) {
      await sendRequest('DELETE', key);
    },
  };
}
