import { idSchema } from '@packhorn/domain/ids';
import { MEDIA_VARIANTS } from '@packhorn/domain/photos/media-path';
import { MAX_PHOTOS_PER_USER_AND_RUN } from '@packhorn/domain/photos/photo';
import { UserError } from '@packhorn/domain/user-error';
import type { Response } from 'express';
import { HttpsError, type Request } from 'firebase-functions/https';
import { z } from 'zod';
import { type RequestContext, requireActiveAccount } from '../platform/api';
import { requirePackAccess, requireRole } from '../platform/authorization';
import { requireRun } from '../platform/documents';
import type { BackendContext } from '../platform/services';
import { encodeImageVariants } from './encode-image';
import {
  countUserMedia,
  deletePhoto,
  type PhotoAddress,
  readMediaBytes,
  readMediaOwnerId,
  saveMedia,
} from './media-documents';

/** Hosting's CDN serves all viewers from one read, and drops a deleted image within five minutes. */
const IMAGE_CACHE_CONTROL = 'public, max-age=86400, s-maxage=300';

const addressSchema = z.object({ runId: idSchema, photoId: idSchema });
const variantSchema = z.enum(MEDIA_VARIANTS);

const createNotFoundError = () => new HttpsError('not-found', 'There is no such photo.');

async function authenticateRequest(request: Request, context: BackendContext): Promise<RequestContext> {
  const idToken = request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
  const claims = await context.auth.verifyIdToken(idToken).catch(() => null);
  if (!claims || 'tvRunId' in claims) throw new HttpsError('unauthenticated', 'Sign in to do this.');
  const caller = {
    userId: claims.uid,
    email: claims.email ?? null,
    isEmailVerified: claims.email_verified === true,
  };
  await requireActiveAccount(context, caller);
  return { ...context, caller, now: Date.now() };
}

async function uploadImage(context: RequestContext, address: PhotoAddress, upload: Buffer): Promise<string> {
  const { db, caller } = context;
  await requirePackAccess(context, await requireRun(db, address.runId));
  const isRetry = (await readMediaOwnerId(db, address)) === caller.userId;
  if (!isRetry && (await countUserMedia(db, address.runId, caller.userId)) >= MAX_PHOTOS_PER_USER_AND_RUN) {
    throw new UserError(`You can add ${MAX_PHOTOS_PER_USER_AND_RUN} photos to a run. Delete one first.`);
  }
  return saveMedia(db, address, caller.userId, await encodeImageVariants(upload));
}

async function deleteImage(context: RequestContext, address: PhotoAddress): Promise<void> {
  const { db, caller } = context;
  const ownerId = await readMediaOwnerId(db, address);
  if (ownerId === null) return;
  if (ownerId !== caller.userId) {
    const run = await requireRun(db, address.runId);
    await requireRole(context, run.kennelId, 'admin');
  }
  await deletePhoto(db, address);
}

async function routeRequest(request: Request, response: Response, context: BackendContext): Promise<void> {
  const [runId, photoId, secret, variantName] = request.path.replace(/^\/media\//, '').split('/');
  const address = addressSchema.safeParse({ runId, photoId }).data;
  if (!address) throw createNotFoundError();

  if (request.method === 'PUT') {
    const upload = request.rawBody ?? Buffer.alloc(0);
    response.json({ key: await uploadImage(await authenticateRequest(request, context), address, upload) });
  } else if (request.method === 'DELETE') {
    await deleteImage(await authenticateRequest(request, context), address);
    response.json({});
  } else {
    const variant = variantSchema.safeParse(variantName).data;
    const key = `${runId}/${photoId}/${secret}`;
    const bytes = variant && (await readMediaBytes(context.db, address, key, variant));
    if (!bytes) throw createNotFoundError();
    response.set('Cache-Control', IMAGE_CACHE_CONTROL).type('jpeg').send(bytes);
  }
}

/** Serves `PUT /media/{run}/{photo}`, `GET /media/{key}/{variant}` and `DELETE /media/{key}`. */
export async function handleMediaRequest(
  request: Request,
  response: Response,
  context: BackendContext,
): Promise<void> {
  response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
  try {
    await routeRequest(request, response, context);
  } catch (error) {
    if (!(error instanceof HttpsError || error instanceof UserError)) throw error;
    const status = error instanceof HttpsError ? error.httpErrorCode.status : 400;
    response.status(status).json({ message: error.message });
  }
}
