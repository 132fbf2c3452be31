import { type Cluster, clusterItems } from '@packhorn/domain/explore/clusters';
import { formatCounts } from '@packhorn/domain/explore/result-rows';
import {
  type ExploreResult,
  RESULT_STATUSES,
  type ResultMode,
  type ResultStatus,
} from '@packhorn/domain/explore/results';
import { type Bounds, containsPosition } from '@packhorn/domain/geo/bounds';
import type { ScenePin, Viewport } from '@/platform/map-scene';

export const PIN_SIZE = { width: 52, height: 62 };
/** Pins that still overlap at this zoom are listed instead of being zoomed into. */
export const MAX_CLUSTER_ZOOM = 14;

/** Keeps fitted pins clear of the map's edges and its button. */
export const CAMERA_PADDING = { x: 84, y: 40 };

const STATUS_LABELS: Record<ResultStatus, string> = {
  live: 'Live now',
  posted: 'Run posted',
  listed: 'No run posted',
  usual: 'Usually runs then',
};

export interface ResultPinAppearance {
  count: number;
  /** Kennels that only usually run then. Beside posted runs they are counted apart, not in `count`. */
  extraUsualCount?: number;
  /** The most prominent status among the pin's results. */
  status: ResultStatus;
  isFollowed?: boolean;
  isSelected?: boolean;
}

export interface ResultScenePin extends ScenePin<ResultPinAppearance> {
  cluster: Cluster<ExploreResult>;
}

// Sorted results lie scattered in memory, so scanning a packed copy of their coordinates is several times faster.
const coordinatesByResults = new WeakMap<readonly ExploreResult[], { lats: number[]; lngs: number[] }>();

function filterByBounds(results: readonly ExploreResult[], bounds: Bounds): ExploreResult[] {
  const { lats, lngs } = coordinatesByResults.get(results) ?? {
    lats: results.map(({ lat }) => lat),
    lngs: results.map(({ lng }) => lng),
  };
  coordinatesByResults.set(results, { lats, lngs });
  return results.filter((_, index) =>
    containsPosition(bounds, { lat: lats[index] ?? 0, lng: lngs[index] ?? 0 }),
  );
}

/** One pass, because a pin can hold thousands of results. */
function summarizeResults(results: readonly ExploreResult[]) {
  const statusCounts: Record<ResultStatus, number> = { live: 0, posted: 0, listed: 0, usual: 0 };
  let isFollowed = false;
  for (const result of results) {
    statusCounts[result.status]++;
    isFollowed ||= result.isFollowed;
  }
  return { statusCounts, isFollowed };
}

function toPin(cluster: Cluster<ExploreResult>, mode: ResultMode): ResultScenePin {
  const { id, lat, lng, members } = cluster;
  const { statusCounts, isFollowed } = summarizeResults(members);
  const statusIndex = RESULT_STATUSES.findIndex((status) => statusCounts[status] > 0);
  const status = RESULT_STATUSES[statusIndex] ?? 'listed';
  const extraUsualCount = status === 'usual' ? 0 : statusCounts.usual;
  const subject =
    members.length === 1 ? members[0]?.kennel.name : formatCounts(members.length, statusCounts.usual, mode);
  return {
    id,
    position: { lat, lng },
    accessibilityLabel: [subject, STATUS_LABELS[status], isFollowed && 'Following']
      .filter(Boolean)
      .join(', '),
    appearance: { count: members.length - extraUsualCount, extraUsualCount, status, isFollowed },
    size: PIN_SIZE,
    zIndex: RESULT_STATUSES.length - statusIndex,
    cluster,
  };
}

/** The results in the viewport, and the pins that count exactly those results. Runs after every pan. */
export function buildExploreScene(
  results: readonly ExploreResult[],
  mode: ResultMode,
  { bounds, zoom }: Viewport,
): { visibleResults: ExploreResult[]; pins: ResultScenePin[] } {
  const visibleResults = filterByBounds(results, bounds);
  return { visibleResults, pins: clusterItems(visibleResults, zoom).map((cluster) => toPin(cluster, mode)) };
}
