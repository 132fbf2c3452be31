import { SECOND_MS } from '@packhorn/domain/constants';
import { LARGE_PACK_SIZE } from '@packhorn/domain/tracking/pack-document';

/** Spreads the viewers' requests, so that the first one usually succeeds before the others are sent. */
const MAX_JITTER_MS_PER_RUNNER = 50;
const MIN_REQUEST_INTERVAL_MS = 15 * SECOND_MS;

interface PublisherRequester {
  /** Schedules a request while a large pack has no lease holder, and cancels it otherwise. */
  update(activeRunnerCount: number, isLeaseAvailable: boolean): void;
  cancel(): void;
}

export function createPublisherRequester(sendRequest: () => void): PublisherRequester {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastRequestTime = -Infinity;

  function cancelRequest(): void {
    clearTimeout(timer);
    timer = undefined;
  }

  function handleTimer(): void {
    timer = undefined;
    lastRequestTime = Date.now();
    sendRequest();
  }

  return {
    cancel: cancelRequest,
    update(activeRunnerCount, isLeaseAvailable) {
      if (!isLeaseAvailable || activeRunnerCount < LARGE_PACK_SIZE) return cancelRequest();
      if (Date.now() - lastRequestTime < MIN_REQUEST_INTERVAL_MS) return;
      timer ??= setTimeout(handleTimer, Math.random() * MAX_JITTER_MS_PER_RUNNER * activeRunnerCount);
    },
  };
}
