import type { FileStore } from './file-store';

const KEY_PREFIX = 'packhorn/';

export const files: FileStore = {
  read: (name) => localStorage.getItem(KEY_PREFIX + name),
  write: (name, text) => localStorage.setItem(KEY_PREFIX + name, text),
  append: (name, text) => files.write(name, (files.read(name) ?? '') + text),
  remove: (name) => localStorage.removeItem(KEY_PREFIX + name),
  list: () =>
    Object.keys(localStorage)
      .filter((key) => key.startsWith(KEY_PREFIX))
      .map((key) => key.slice(KEY_PREFIX.length)),
};
