import { Directory, File, Paths } from 'expo-file-system';
import type { FileStore } from './file-store';

const getDirectory = () => new Directory(Paths.document, 'packhorn');
const getFile = (name: string) => new File(getDirectory(), name);

function writeFile(name: string, text: string, append: boolean): void {
  const file = getFile(name);
  if (!file.exists) file.create({ intermediates: true });
  file.write(text, { append });
}

export const files: FileStore = {
  read(name) {
    const file = getFile(name);
    // On iOS `textSync` throws when a write was torn inside a multi-byte character.
    return file.exists ? new TextDecoder().decode(file.bytesSync()) : null;
  },
  write: (name, text) => writeFile(name, text, false),
  append: (name, text) => writeFile(name, text, true),
  remove(name) {
    const file = getFile(name);
    if (file.exists) file.delete();
  },
  list() {
    const directory = getDirectory();
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
};
