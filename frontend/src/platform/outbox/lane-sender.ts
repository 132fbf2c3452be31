import { SECOND_MS } from '@packhorn/domain/constants';
import { z } from 'zod';
import { describeError, isPermanentRefusal } from '../errors';
import type { FirebaseClient } from '../firebase/client';
import type { FileStore } from '../storage/file-store';
import { DurableQueue, type QueueEntry } from './durable-queue';
import type { OutboxLane } from './outbox-lane';

const RETRY_DELAY_MS = 5 * SECOND_MS;

export interface Refusal<T> {
  payload: T;
  reason: string;
}

export interface LaneSnapshot<T> {
  pending: T[];
  refused: QueueEntry<Refusal<T>>[];
}

export interface LaneSenderOptions {
  files: FileStore;
  client: FirebaseClient;
  userId: string;
  /** Whether `userId` is signed in, a network is connected and no other lane blocks this one. */
  canSend(): boolean;
  onChange(): void;
  onError(error: unknown): void;
}

/** Sends one user's records of one lane in order, with one request in flight. */
export class LaneSender<T> {
  private readonly pending: DurableQueue<T>;
  private readonly refused: DurableQueue<Refusal<T>>;
  private snapshot: LaneSnapshot<T> | null = null;
  private activeFlush: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;

  constructor(
    readonly lane: OutboxLane<T>,
    private readonly options: LaneSenderOptions,
  ) {
    const filePrefix = `${options.userId}.outbox.${lane.name}`;
    const refusalSchema = z
      .object({ payload: z.unknown(), reason: z.string() })
      .transform(({ payload, reason }) => ({ payload: lane.schema.parse(payload), reason }));
    this.pending = new DurableQueue(options.files, `${filePrefix}.jsonl`, lane.schema);
    this.refused = new DurableQueue(options.files, `${filePrefix}.refused.jsonl`, refusalSchema);
  }

  getSnapshot(): LaneSnapshot<T> {
    this.snapshot ??= {
      pending: this.pending.list().map((entry) => entry.payload),
      refused: this.refused.list(),
    };
    return this.snapshot;
  }

  /** Stores the payload before returning. It supersedes an unsent payload with the same key. */
  enqueue(key: string, payload: T): void {
    // An invalid payload would make the whole queue unreadable at the next start.
    this.pending.put(key, this.lane.schema.parse(payload));
    this.notifyChange();
    void this.flush();
  }

  /** Resolves when the queue is empty or cannot be sent now. Never rejects. */
  flush(): Promise<void> {
    // Starting in a microtask lets payloads enqueued in the same tick share a batch.
    this.activeFlush ??= Promise.resolve().then(() => this.sendPending());
    return this.activeFlush;
  }

  retryRefused(entry: QueueEntry<Refusal<T>>): void {
    const isSuperseded = this.pending.list().some(({ key }) => key === entry.key);
    if (!isSuperseded) this.enqueue(entry.key, entry.payload.payload);
    this.refused.remove([entry]);
    this.notifyChange();
  }

  discardRefused(entry: QueueEntry<Refusal<T>>): void {
    this.refused.remove([entry]);
    this.lane.discard?.(entry.payload.payload);
    this.notifyChange();
  }

  /** Drops matching payloads, pending or refused. One that is already in flight may still arrive. */
  discardWhere(matches: (payload: T) => boolean): void {
    this.pending.remove(this.pending.list().filter((entry) => matches(entry.payload)));
    this.refused.remove(this.refused.list().filter((entry) => matches(entry.payload.payload)));
    this.notifyChange();
  }

  private async sendPending(): Promise<void> {
    clearTimeout(this.retryTimer);
    try {
      while (this.options.canSend()) {
        const batch = this.pending.list().slice(0, this.lane.batchSize);
        if (batch.length === 0) break;
        await this.sendBatch(batch);
      }
    } catch (error) {
      this.options.onError(error);
      this.retryTimer = setTimeout(() => void this.flush(), RETRY_DELAY_MS);
    } finally {
      this.activeFlush = null;
    }
  }

  private async sendBatch(batch: QueueEntry<T>[]): Promise<void> {
    if (!this.options.canSend()) return;
    try {
      await this.lane.send(
        this.options.client,
        batch.map((entry) => entry.payload),
      );
      const supersededRefusals = this.refused
        .list()
        .filter((refusal) => batch.some(({ key }) => key === refusal.key));
      if (supersededRefusals.length > 0) this.refused.remove(supersededRefusals);
    } catch (error) {
      // A refusal that follows a change of account says nothing about the payload.
      if (!isPermanentRefusal(error) || !this.options.canSend()) throw error;
      if (batch.length > 1) {
        for (const entry of batch) await this.sendBatch([entry]);
        return;
      }
      for (const entry of batch.filter((sent) => this.pending.contains(sent))) {
        this.refused.put(entry.key, { payload: entry.payload, reason: describeError(error) });
      }
    }
    this.pending.remove(batch);
    this.notifyChange();
  }

  private notifyChange(): void {
    this.snapshot = null;
    this.options.onChange();
  }
}
