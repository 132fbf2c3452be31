/** File contents by URI. On `globalThis` so that the disk survives `jest.resetModules`, as it survives a kill. */
export const disk = (globalThis.fakeDisk ??= new Map());

export const Paths = { document: { uri: 'file:///document' }, cache: { uri: 'file:///cache' } };

class Entry {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
    if (!this.uri.startsWith('file:///')) throw new Error(`Not a file URI: ${this.uri}`);
    this.name = this.uri.split('/').at(-1);
  }
}

export class Directory extends Entry {
  get exists() {
    return (
      Object.values(Paths).some(({ uri }) => uri === this.uri) ||
      [...disk.keys()].some((uri) => uri.startsWith(`${this.uri}/`))
    );
  }

  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`Directory exists: ${this.uri}`);
    disk.set(`${this.uri}/`, null);
  }

  list() {
    if (!this.exists) throw new Error(`No such directory: ${this.uri}`);
    return [...disk.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`) && !uri.endsWith('/'))
      .map((uri) => new File(uri));
  }

  delete() {
    this.list().forEach((file) => file.delete());
    disk.delete(`${this.uri}/`);
  }
}

export class File extends Entry {
  get exists() {
    return disk.has(this.uri);
  }

  get size() {
    return disk.get(this.uri)?.length ?? 0;
  }

  create({ intermediates, overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error(`File exists: ${this.uri}`);
    if (!intermediates && !new Directory(this.uri.replace(/\/[^/]*$/, '')).exists)
      throw new Error(`No parent directory: ${this.uri}`);
    disk.set(this.uri, Buffer.alloc(0));
  }

  bytesSync() {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    return disk.get(this.uri);
  }

  textSync = () => this.bytesSync().toString();
  bytes = async () => this.bytesSync();
  text = async () => this.textSync();

  write(content, { append } = {}) {
    const existing = this.bytesSync();
    disk.set(this.uri, Buffer.concat([append ? existing : Buffer.alloc(0), Buffer.from(content)]));
  }

  async copy(destination) {
    destination.create();
    destination.write(this.bytesSync());
  }

  delete() {
    if (!disk.delete(this.uri)) throw new Error(`No such file: ${this.uri}`);
  }
}
