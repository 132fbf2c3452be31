import type { MediaVariant } from '@packhorn/domain/photos/media-path';

export interface MediaFile {
  runId: string;
  photoId: string;
  bytes: Uint8Array<ArrayBuffer>;
}

export interface MediaStore {
  /** Resolves to the file's key. Repeating the call returns the same key. */
  put(file: MediaFile): Promise<string>;
  url(key: string, variant: MediaVariant): string;
  /**
   * Deletes the bytes, if there are any, and the photo document that refers to them.
   * `{runId}/{photoId}` is accepted as the key of an upload whose `put` never resolved.
   */
  delete(key: string): Promise<void>;
}
