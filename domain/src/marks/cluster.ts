import type { PixelPoint } from '../geo/mercator';

export type Cluster<T> = [anchor: T, ...others: T[]];

interface ClusterOptions<T> {
  /** In the units of `getPoint`. */
  radius: number;
  getPoint(item: T): PixelPoint;
  canJoin?(anchor: T, item: T): boolean;
}

const CELL_KEY_MASK = 0x7fff;

/** A small integer. Distant cells can share a key, which only adds candidates to the distance test. */
const getCellKey = (column: number, row: number) => ((column & CELL_KEY_MASK) << 15) | (row & CELL_KEY_MASK);

/** Each item joins an earlier anchor within `radius` or becomes an anchor, so pass the most important first. */
export function clusterItems<T>(
  items: readonly T[],
  { radius, getPoint, canJoin }: ClusterOptions<T>,
): Cluster<T>[] {
  const clusters: Cluster<T>[] = [];
  const anchorsByCell = new Map<number, { point: PixelPoint; cluster: Cluster<T> }[]>();

  function findCluster(item: T, { x, y }: PixelPoint, column: number, row: number): Cluster<T> | null {
    for (let nearColumn = column - 1; nearColumn <= column + 1; nearColumn++) {
      for (let nearRow = row - 1; nearRow <= row + 1; nearRow++) {
        const anchors = anchorsByCell.get(getCellKey(nearColumn, nearRow));
        if (!anchors) continue;
        for (const { point, cluster } of anchors) {
          const isNear = (point.x - x) ** 2 + (point.y - y) ** 2 <= radius ** 2;
          if (isNear && (canJoin?.(cluster[0], item) ?? true)) return cluster;
        }
      }
    }
    return null;
  }

  for (const item of items) {
    const point = getPoint(item);
    const column = Math.floor(point.x / radius);
    const row = Math.floor(point.y / radius);
    const nearCluster = findCluster(item, point, column, row);
    if (nearCluster) {
      nearCluster.push(item);
      continue;
    }
    const cluster: Cluster<T> = [item];
    const key = getCellKey(column, row);
    clusters.push(cluster);
    anchorsByCell.set(key, [...(anchorsByCell.get(key) ?? []), { point, cluster }]);
  }
  return clusters;
}
