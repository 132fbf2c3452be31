import { SECOND_MS } from '@packhorn/domain/constants';
import type { Fix } from '@packhorn/domain/tracking/track-point';
import { reportError } from '../crash-reports';
import { flushOutboxWithin } from '../outbox/background-flush';
import { getServices } from '../services';
import { correctFixTime } from './fix-time';

/** Android gives a location task about 15 s. */
const UPLOAD_TIMEOUT_MS = 10 * SECOND_MS;

/** Something that needs fixes with the screen locked. Location updates run while any consumer is active. */
export interface FixConsumer {
  isActive(): boolean;
  /** Runs synchronously and possibly before the sign-in is restored; must write what it keeps to disk. */
  handleFixes(fixes: Fix[]): void;
  /** Network work that follows each batch, once the sign-in is restored and within the task's timeout. */
  syncInBackground?(): Promise<void>;
}

const consumers: FixConsumer[] = [];
const listActiveConsumers = () => consumers.filter((consumer) => consumer.isActive());

let isUploading = false;

async function handleFixes(rawFixes: Fix[]): Promise<void> {
  const fixes = rawFixes.map(correctFixTime).sort((a, b) => a.t - b.t);
  for (const consumer of listActiveConsumers()) {
    // One consumer's failure must not lose the fixes for the others.
    try {
      consumer.handleFixes(fixes);
    } catch (error) {
      reportError(error);
    }
  }
  // Android runs each batch as a job and limits an app's concurrent jobs. If every batch waited for a
  // stalled upload, later fixes would queue behind them.
  if (isUploading) return;
  isUploading = true;
  await flushOutboxWithin(UPLOAD_TIMEOUT_MS, () =>
    listActiveConsumers().map((consumer) => consumer.syncInBackground?.()),
  );
  isUploading = false;
  if (listActiveConsumers().length === 0) await getServices().location.backgroundUpdates.stop();
}

export function registerFixConsumers(newConsumers: FixConsumer[]): void {
  consumers.push(...newConsumers);
  getServices().location.backgroundUpdates.setHandler(handleFixes);
}

/** Starts or stops location updates to match the consumers. Call it in the foreground after one changes. */
export async function syncBackgroundLocation(): Promise<void> {
  const { backgroundUpdates } = getServices().location;
  await (listActiveConsumers().length > 0 ? backgroundUpdates.start() : backgroundUpdates.stop());
}
