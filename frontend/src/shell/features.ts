import { accountFeature } from '@/features/account/feature';
import { chatFeature } from '@/features/chat/feature';
import { checkInFeature } from '@/features/check-in/feature';
import { lostFeature } from '@/features/lost/feature';
import { marksFeature } from '@/features/marks/feature';
import { membershipsFeature } from '@/features/memberships/feature';
import { officersFeature } from '@/features/officers/feature';
import { outboxFeature } from '@/features/outbox/feature';
import { photosFeature } from '@/features/photos/feature';
import { runsFeature } from '@/features/runs/feature';
import { trackingFeature } from '@/features/tracking/feature';
import { trailFeature } from '@/features/trail/feature';
import type { AppFeature } from '@/platform/feature';

export const features: AppFeature[] = [
  accountFeature,
  chatFeature,
  checkInFeature,
  lostFeature,
  marksFeature,
  membershipsFeature,
  officersFeature,
  outboxFeature,
  photosFeature,
  runsFeature,
  trackingFeature,
  trailFeature,
];
