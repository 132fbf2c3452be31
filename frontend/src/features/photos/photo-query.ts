import { type Photo, photoSchema } from '@packhorn/domain/photos/photo';
import type { QuerySpec } from '@/platform/firebase/query-spec';

/** A run's photos, the most recently posted first. */
export function getPhotosSpec(runId: string): QuerySpec<Photo> {
  return { collection: `runs/${runId}/photos`, schema: photoSchema, orderBy: [['postedAt', 'desc']] };
}
