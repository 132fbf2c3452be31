import type { AppFeature } from '@/platform/feature';
import { RefusalAnnouncer } from './RefusedRecordsBanner';

export const outboxFeature: AppFeature = { Overlay: RefusalAnnouncer };
