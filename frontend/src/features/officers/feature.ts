import type { AppFeature } from '@/platform/feature';
import { RunNoticeOverlay } from './RunNoticeOverlay';

export const officersFeature: AppFeature = { Overlay: RunNoticeOverlay };
