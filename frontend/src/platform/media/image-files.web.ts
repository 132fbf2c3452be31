import { files } from '../storage/files';

export async function readImageBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

/** A browser's file store holds text, so the JPEG is stored as a data URI. */
export async function storeImage(name: string, sourceUri: string): Promise<void> {
  const characters = Array.from(await readImageBytes(sourceUri), (byte) => String.fromCharCode(byte));
  files.write(name, `data:image/jpeg;base64,${btoa(characters.join(''))}`);
}

export const getStoredImageUri = (name: string): string | null => files.read(name);
