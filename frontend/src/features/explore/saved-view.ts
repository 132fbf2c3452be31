import { filtersSchema, NO_FILTERS } from '@packhorn/domain/explore/filters';
import { RESULT_MODES } from '@packhorn/domain/explore/results';
import { positionSchema } from '@packhorn/domain/geo/position';
import { placeSchema } from '@packhorn/domain/places/place';
import { getWallClock } from '@packhorn/domain/time/zoned-time';
import { z } from 'zod';
import { getNow } from '@/platform/clock';
import { createCacheEntry } from '@/platform/storage/cache';

/** UTC-12, where each date ends last. */
const LAST_TIME_ZONE = 'Etc/GMT+12';
export const WORLD_CAMERA = { center: { lat: 24, lng: 15 }, zoom: 1.2 };

const searchSchema = z.object({
  place: placeSchema.nullable(),
  filters: filtersSchema,
  mode: z.enum(RESULT_MODES),
});

const savedViewSchema = z.object({
  search: searchSchema,
  camera: z.object({ center: positionSchema, zoom: z.number() }),
});
type SavedView = z.infer<typeof savedViewSchema>;

const getCacheEntry = (userId: string | null) => createCacheEntry(userId, 'explore-view', savedViewSchema);

/** Where the user left Explore, without dates that have passed since. */
export function readSavedView(userId: string | null): SavedView {
  const view = getCacheEntry(userId).read();
  if (!view) return { search: { place: null, filters: NO_FILTERS, mode: 'kennels' }, camera: WORLD_CAMERA };
  const { filters } = view.search;
  if (filters.dates?.kind === 'range' && filters.dates.to < getWallClock(getNow(), LAST_TIME_ZONE).date)
    filters.dates = null;
  return view;
}

export const saveView = (userId: string | null, view: SavedView): void => getCacheEntry(userId).write(view);
