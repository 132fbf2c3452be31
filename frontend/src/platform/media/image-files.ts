import { File, Paths } from 'expo-file-system';

/** In the directory of `files`, which therefore lists and removes stored images too. */
const getStoredFile = (name: string) => new File(Paths.document, 'packhorn', name);

export function readImageBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new File(uri).bytes();
}

/** Copies a JPEG out of the cache, which the system may empty. */
export async function storeImage(name: string, sourceUri: string): Promise<void> {
  const bytes = await readImageBytes(sourceUri);
  const file = getStoredFile(name);
  file.create({ intermediates: true, overwrite: true });
  file.write(bytes);
}

/** Store the name, never the URI: iOS moves the document directory when the app is updated. */
export function getStoredImageUri(name: string): string | null {
  const file = getStoredFile(name);
  return file.exists ? file.uri : null;
}
