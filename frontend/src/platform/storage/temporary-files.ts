import { Directory, Paths } from 'expo-file-system';

/** Created by expo-image-picker, expo-image-manipulator and expo-document-picker, which never empty them. */
const LIBRARY_DIRECTORY_NAMES = ['ImagePicker', 'ImageManipulator', 'DocumentPicker'];
/** The files that `shareFile` writes. */
const EXPORT_NAME_PATTERN = /\.(gpx|ics)$/;

/** Deletes the cached copies of photos, imports and exports. The rest of the cache belongs to the system and SDKs. */
export function deleteTemporaryFiles(): void {
  const directories = LIBRARY_DIRECTORY_NAMES.map((name) => new Directory(Paths.cache, name));
  const exportedFiles = new Directory(Paths.cache)
    .list()
    .filter(({ name }) => EXPORT_NAME_PATTERN.test(name));
  for (const entry of [...directories, ...exportedFiles]) {
    if (entry.exists) entry.delete();
  }
}
