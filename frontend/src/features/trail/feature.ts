import type { AppFeature } from '@/platform/feature';
import { recordingFixConsumer } from './trail-recording';
import { uncoverFixConsumer } from './uncover-consumer';

export const trailFeature: AppFeature = { fixConsumers: [recordingFixConsumer, uncoverFixConsumer] };
