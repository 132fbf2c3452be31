import type { AppFeature } from '@/platform/feature';
import { hazardFixConsumer } from './hazard-consumer';
import { markLane } from './mark-lane';

export const marksFeature: AppFeature = { outboxLanes: [markLane], fixConsumers: [hazardFixConsumer] };
