import type { AppFeature } from '@/platform/feature';
import { messageLane } from './message-lane';

export const chatFeature: AppFeature = { outboxLanes: [messageLane] };
