import { z } from 'zod';
import { type FileStore, parseIntactJson } from '../storage/file-store';

const FORMAT_VERSION = 1;

const recordSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  operation: z.enum(['put', 'remove']),
  key: z.string(),
  payload: z.unknown().optional(),
});
type QueueRecord = Omit<z.infer<typeof recordSchema>, 'version'>;

export interface QueueEntry<T> {
  key: string;
  payload: T;
}

const serializeRecord = (record: QueueRecord) => JSON.stringify({ version: FORMAT_VERSION, ...record });

/** A keyed FIFO queue in an append-only file of JSON lines. The file is never rewritten, only deleted once empty. */
export class DurableQueue<T> {
  private readonly entriesByKey = new Map<string, QueueEntry<T>>();

  constructor(
    private readonly files: FileStore,
    private readonly fileName: string,
    schema: z.ZodType<T>,
  ) {
    for (const line of files.read(fileName)?.split('\n') ?? []) {
      const json = parseIntactJson(line);
      if (json === undefined) continue;
      const { operation, key, payload } = recordSchema.parse(json);
      if (operation === 'put') this.entriesByKey.set(key, { key, payload: schema.parse(payload) });
      else this.entriesByKey.delete(key);
    }
  }

  list(): QueueEntry<T>[] {
    return [...this.entriesByKey.values()];
  }

  /** Replaces an entry with the same key and keeps its index. */
  put(key: string, payload: T): void {
    this.appendRecords([{ operation: 'put', key, payload }]);
    this.entriesByKey.set(key, { key, payload });
  }

  contains(entry: QueueEntry<T>): boolean {
    return this.entriesByKey.get(entry.key) === entry;
  }

  /** Keeps an entry that was replaced after `list` returned it. */
  remove(entries: QueueEntry<T>[]): void {
    const currentEntries = entries.filter((entry) => this.contains(entry));
    if (currentEntries.length === this.entriesByKey.size) this.files.remove(this.fileName);
    else this.appendRecords(currentEntries.map(({ key }) => ({ operation: 'remove', key })));
    currentEntries.forEach(({ key }) => this.entriesByKey.delete(key));
  }

  private appendRecords(records: QueueRecord[]): void {
    // The newline comes first, so that a record never continues a torn line.
    this.files.append(this.fileName, records.map((record) => `\n${serializeRecord(record)}`).join(''));
  }
}
