import type { BackgroundUpdates, FixBatchHandler, LocationService } from './location-service';

/** Implements `BackgroundUpdates` with a foreground watcher. */
export function createWatchedUpdates(watchFixes: LocationService['watchFixes']): BackgroundUpdates {
  let handleFixes: FixBatchHandler | undefined;
  let watcher: Promise<() => void> | undefined;
  return {
    setHandler(handler) {
      handleFixes = handler;
    },
    async start() {
      watcher ??= watchFixes((fix) => void handleFixes?.([fix]));
      await watcher;
    },
    async stop() {
      const stoppedWatcher = watcher;
      watcher = undefined;
      (await stoppedWatcher)?.();
    },
  };
}
