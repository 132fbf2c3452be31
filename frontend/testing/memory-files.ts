/** A `FileStore` in memory. `contents` is exposed so that a test can tear a write. */
export function createMemoryFiles() {
  const contents = new Map<string, string>();
  return {
    contents,
    read: (name: string) => contents.get(name) ?? null,
    write: (name: string, text: string) => void contents.set(name, text),
    append: (name: string, text: string) => void contents.set(name, (contents.get(name) ?? '') + text),
    remove: (name: string) => void contents.delete(name),
    list: () => [...contents.keys()],
  };
}
