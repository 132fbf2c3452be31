/** Text files in one flat directory. Calls are synchronous, and a kill can leave a write incomplete. */
export interface FileStore {
  read(name: string): string | null;
  write(name: string, text: string): void;
  append(name: string, text: string): void;
  remove(name: string): void;
  list(): string[];
}

/** Returns undefined for text that an interrupted write left incomplete. */
export function parseIntactJson(text: string | null): unknown {
  try {
    return JSON.parse(text ?? '');
  } catch {
    return undefined;
  }
}
