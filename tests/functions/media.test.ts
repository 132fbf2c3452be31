import { MAX_PHOTOS_PER_USER_AND_RUN, PHOTO_MAX_BYTES } from '@packhorn/domain/photos/photo';
import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createHttpMediaStore } from '@/platform/media/http-media-store';
import { createId } from '../../dev/seed/builders';
import { savePicture } from '../../dev/seed/pictures';
import { admin, environment, factory } from '../support/backend';
import { getClient } from '../support/functions';
import { createJpeg, RIO_GPS_TAGS } from '../support/images';
import { createStartedRun } from '../support/sharing';

let run, member, photoId;

beforeAll(async () => {
  run = await createStartedRun();
  member = await factory.createMember(run.kennelId);
});

beforeEach(() => {
  photoId = createId('photo');
});

const getStore = async (user) => createHttpMediaStore(environment.urls.hosting, (await getClient(user)).auth);
const uploadImage = async (user, bytes) => (await getStore(user)).put({ runId: run.id, photoId, bytes });
const deleteImage = async (user, key) => (await getStore(user)).delete(key);
const fetchImage = async (key, variant = 'full') => fetch((await getStore(null)).url(key, variant));
const readImageMetadata = async (key, variant) =>
  sharp(await (await fetchImage(key, variant)).arrayBuffer()).metadata();

describe('uploading', () => {
  test('stores the image upright and resized', async () => {
    const key = await uploadImage(member, await createJpeg({ width: 3_200, height: 2_400, orientation: 6 }));
    expect(await readImageMetadata(key, 'full')).toMatchObject({
      format: 'jpeg',
      width: 1_200,
      height: 1_600,
    });
  });

  test.each(['full', 'thumbnail'])(
    'strips the metadata that a client left in the %s image',
    async (variant) => {
      const key = await uploadImage(member, await createJpeg({ gpsTags: RIO_GPS_TAGS }));
      expect((await readImageMetadata(key, variant)).exif).toBeUndefined();
    },
  );

  test('shrinks an image that would not fit into a document', async () => {
    const noise = sharp(randomBytes(1_600 * 1_600 * 3), {
      raw: { width: 1_600, height: 1_600, channels: 3 },
    });
    const key = await uploadImage(member, await noise.jpeg({ quality: 95 }).toBuffer());
    expect((await readImageMetadata(key, 'full')).width).toBeLessThan(1_600);
  });

  test('returns the same key for a retry', async () => {
    const bytes = await createJpeg();
    expect(await uploadImage(member, bytes)).toBe(await uploadImage(member, bytes));
  });

  test('refuses more than 15 MB', async () => {
    const bytes = Buffer.concat([await createJpeg(), Buffer.alloc(PHOTO_MAX_BYTES)]);
    await expect(uploadImage(member, bytes)).rejects.toThrow('over 15 MB');
  });

  test.each([
    ['text', 'On on'],
    ['an empty file', ''],
    ['an SVG document', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ])('refuses %s', async (_description, content) => {
    await expect(uploadImage(member, Buffer.from(content))).rejects.toThrow("isn't a picture");
  });

  test("refuses the id of someone else's photo", async () => {
    await savePicture(admin.db, run.id, { id: photoId, userId: 'someoneElse' });
    await expect(uploadImage(member, await createJpeg())).rejects.toThrow('belongs to someone else');
  });

  test('refuses a photo beyond the limit for one person', async () => {
    const photographer = await factory.createMember(run.kennelId);
    const batch = admin.db.batch();
    for (let index = 0; index < MAX_PHOTOS_PER_USER_AND_RUN; index++) {
      batch.set(admin.db.collection(`runs/${run.id}/media`).doc(), { userId: photographer.id });
    }
    await batch.commit();
    await expect(uploadImage(photographer, await createJpeg())).rejects.toThrow('100 photos');
  });

  test('refuses someone outside the pack', async () => {
    await expect(uploadImage(await factory.createUser(), await createJpeg())).rejects.toThrow(
      "Only this run's pack",
    );
  });

  test('refuses a signed-out visitor', async () => {
    await expect(uploadImage(null, await createJpeg())).rejects.toThrow('status 401');
  });
});

describe('a stored photo', () => {
  let key;

  beforeEach(async () => {
    ({ key } = await savePicture(admin.db, run.id, { id: photoId, userId: member.id }));
  });

  async function expectDeleted() {
    expect((await fetchImage(key)).status).toBe(404);
    expect((await admin.db.doc(`runs/${run.id}/photos/${photoId}`).get()).exists).toBe(false);
  }

  test('is not served without its secret, and the refusal is not cached', async () => {
    const response = await fetchImage(`${run.id}/${photoId}/guess`);
    expect([response.status, response.headers.get('Cache-Control')]).toEqual([404, 'no-store']);
  });

  test('is deleted by its owner', async () => {
    await deleteImage(member, key);
    await expectDeleted();
  });

  test('is deleted by an owner who never received its key', async () => {
    await deleteImage(member, `${run.id}/${photoId}`);
    await expectDeleted();
  });

  test("is removed by the kennel's admin", async () => {
    await deleteImage(await factory.createMember(run.kennelId, ['admin']), key);
    await expectDeleted();
  });

  test('is not deleted by another member', async () => {
    await expect(deleteImage(await factory.createMember(run.kennelId), key)).rejects.toThrow('admins');
    expect((await fetchImage(key)).status).toBe(200);
  });

  test('is not deleted by a signed-out visitor', async () => {
    await expect(deleteImage(null, key)).rejects.toThrow('status 401');
  });
});
