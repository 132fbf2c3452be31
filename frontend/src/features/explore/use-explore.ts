import { MINUTE_MS } from '@packhorn/domain/constants';
import type { DirectoryEntry } from '@packhorn/domain/directory/entry';
import type { Filters } from '@packhorn/domain/explore/filters';
import { getPlaceViewBounds } from '@packhorn/domain/explore/place-view';
import { listResults, type ResultMode } from '@packhorn/domain/explore/results';
import { getCircleBounds } from '@packhorn/domain/geo/bounds';
import type { Position } from '@packhorn/domain/geo/position';
import type { Place } from '@packhorn/domain/places/place';
import type { Fix } from '@packhorn/domain/tracking/track-point';
import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useState } from 'react';
import type { MapCamera } from '@/components/map/SceneMap';
import { showToast } from '@/components/ui/toast';
import { useNow } from '@/platform/clock';
import { requestLocationPermission } from '@/platform/location/permission';
import { useSingleFix } from '@/platform/location/use-live-fix';
import type { Viewport } from '@/platform/map-scene';
import { useSession } from '@/platform/session';
import { useFollowedKennelIds } from '../memberships/use-memberships';
import { CAMERA_PADDING } from './explore-scene';
import { readSavedView, saveView } from './saved-view';

const MAX_PLACE_ZOOM = 11;

/** Takes one fix on each visit to the screen, if location is already allowed, and keeps the latest that it has seen. */
function useOwnPosition(requestedFix: Fix | null): Position | null {
  const visitFix = useSingleFix(useIsFocused());
  const [latestFix, setLatestFix] = useState<Fix | null>(null);
  const fix = requestedFix ?? visitFix;
  if (fix && fix.t > (latestFix?.t ?? 0)) setLatestFix(fix);
  return latestFix;
}

export type Explore = ReturnType<typeof useExplore>;

/** Explore's search, camera and results for the whole world. */
export function useExplore(entries: DirectoryEntry[] | undefined) {
  const userId = useSession((session) => session.userId);
  const [savedView] = useState(() => readSavedView(userId));
  const [search, setSearch] = useState(savedView.search);
  const [camera, setCamera] = useState<MapCamera>(savedView.camera);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [isLocating, setIsLocating] = useState(false);
  const requestedFix = useSingleFix(isLocating);
  const ownPosition = useOwnPosition(requestedFix);
  const followedKennelIds = useFollowedKennelIds().data;
  const now = useNow(MINUTE_MS);

  useEffect(() => {
    if (viewport) saveView(userId, { search, camera: { center: viewport.center, zoom: viewport.zoom } });
  }, [userId, search, viewport]);

  const origin = search.place ?? ownPosition;
  const query = useMemo(
    () => ({
      mode: search.mode,
      filters: search.filters,
      origin,
      followedIds: new Set(followedKennelIds),
      now,
    }),
    [search, origin, followedKennelIds, now],
  );
  const results = useMemo(() => listResults(entries ?? [], query), [entries, query]);

  function moveCamera(target: Position | Place, filters: Filters): void {
    const bounds = filters.maxDistanceM
      ? getCircleBounds(target, filters.maxDistanceM)
      : getPlaceViewBounds(target, listResults(entries ?? [], { ...query, filters, origin: null }));
    setCamera({ bounds, padding: CAMERA_PADDING, maxZoom: MAX_PLACE_ZOOM });
  }

  if (isLocating && requestedFix) {
    setIsLocating(false);
    setSearch({ ...search, place: null });
    moveCamera(requestedFix, search.filters);
  }

  function setPlace(place: Place | null): void {
    setIsLocating(false);
    // A distance from the old place would otherwise be measured from the user, far from what the map shows.
    setSearch({
      ...search,
      place,
      filters: place ? search.filters : { ...search.filters, maxDistanceM: null },
    });
    if (place) moveCamera(place, search.filters);
  }

  function updateFilters(changes: Partial<Filters>): void {
    const filters = { ...search.filters, ...changes };
    setSearch({ ...search, filters, mode: changes.dates ? 'runs' : search.mode });
    if (origin && changes.maxDistanceM) moveCamera(origin, filters);
  }

  async function showNearMe(): Promise<void> {
    if (await requestLocationPermission()) setIsLocating(true);
    else showToast('Allow location to see kennels near you, or search for your town.');
  }

  return {
    ...search,
    origin,
    now,
    results,
    camera,
    viewport,
    isLocating,
    setCamera,
    setViewport,
    setPlace,
    setMode: (mode: ResultMode) => setSearch({ ...search, mode }),
    updateFilters,
    showNearMe,
  };
}
