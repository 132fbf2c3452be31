import { File, Paths } from 'expo-file-system';

const getFile = (key) => new File(Paths.document, 'media', key);

/** A `MediaStore` in the app's document directory. */
export const localMediaStore = {
  async put({ runId, photoId, bytes }) {
    const key = `${runId}/${photoId}`;
    getFile(key).create({ intermediates: true, overwrite: true });
    getFile(key).write(bytes);
    return key;
  },
  url: (key) => getFile(key).uri,
  async delete(key) {
    if (getFile(key).exists) getFile(key).delete();
  },
};
