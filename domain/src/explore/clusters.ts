import Supercluster from 'supercluster';
import { groupBy } from '../collections';
import { type Bounds, getBounds } from '../geo/bounds';
import { getWorldSizePx } from '../geo/mercator';
import type { Position } from '../geo/position';

const CLUSTER_RADIUS_PX = 52;
const CELL_SIZE_PX = 8;
const WORLD_BOX: [number, number, number, number] = [-180, -90, 180, 90];

export interface Cluster<T> extends Position {
  /** The id of one member, which stays the same while the map is panned. */
  id: string;
  members: T[];
}

/**
 * Groups items that would overlap at `zoom`. Only the items given are clustered, so the counts of the pins add up
 * to the length of the list. Binning them into small cells first keeps that cheap enough to repeat on every pan.
 */
export function clusterItems<T extends Position & { id: string }>(
  items: readonly T[],
  zoom: number,
): Cluster<T>[] {
  const level = Math.max(0, Math.floor(zoom));
  const columnCount = getWorldSizePx(level) / CELL_SIZE_PX;
  const getCellIndex = (degrees: number) => Math.floor(((degrees + 180) / 360) * columnCount);
  const cells = groupBy(items, ({ lat, lng }) => getCellIndex(lat) * (columnCount + 1) + getCellIndex(lng));

  const clusterer = new Supercluster<{ members: T[] }, { members: T[] }>({
    minZoom: level,
    maxZoom: level,
    extent: getWorldSizePx(zoom - level),
    radius: CLUSTER_RADIUS_PX,
    reduce(cluster, cell) {
      cluster.members = cluster.members.concat(cell.members);
    },
  }).load(
    [...cells.values()].map((members) => ({
      type: 'Feature',
      properties: { members },
      geometry: { type: 'Point', coordinates: [members[0]?.lng ?? 0, members[0]?.lat ?? 0] },
    })),
  );
  return clusterer.getClusters(WORLD_BOX, level).map(({ geometry, properties: { members } }) => {
    const [lng = 0, lat = 0] = geometry.coordinates;
    return { id: members[0]?.id ?? '', lat, lng, members };
  });
}

/** The bounds to zoom to so that the cluster comes apart, or null when it stays whole up to `maxZoom`. */
export function getExpansionBounds<T extends Position & { id: string }>(
  { members }: Cluster<T>,
  maxZoom: number,
): Bounds | null {
  return clusterItems(members, maxZoom).length > 1 ? getBounds(members) : null;
}
