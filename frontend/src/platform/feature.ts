import type { ComponentType } from 'react';
import type { FixConsumer } from './location/background-location';
import type { OutboxLane } from './outbox/outbox-lane';

/** What a feature needs from the app's set-up, apart from its routes. */
export interface AppFeature {
  outboxLanes?: OutboxLane<unknown>[];
  fixConsumers?: FixConsumer[];
  /** Runs once at module load, also in a headless start. */
  setUp?: () => void;
  /** Rendered above every screen while a user is signed in. */
  Overlay?: ComponentType;
}
