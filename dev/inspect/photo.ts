import { readPhotoMetadata } from '@packhorn/domain/photos/photo-metadata';
import { UserError } from '@packhorn/domain/user-error';
import { readFileSync, statSync } from 'node:fs';

export function inspectInput(file: string): { lat: number | null; lng: number | null } {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile()) throw new UserError(`"${file}" is not a file.`);
  return readPhotoMetadata(readFileSync(file), 'UTC').position ?? { lat: null, lng: null };
}
