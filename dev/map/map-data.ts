import type { Position } from '@packhorn/domain/geo/position';

/** Web Mercator world pixels at zoom 0. */
export type WorldPoint = [x: number, y: number];

export interface Shape {
  points: WorldPoint[];
  box: [minX: number, minY: number, maxX: number, maxY: number];
}

export interface Street extends Shape {
  kind: 'major' | 'minor' | 'path';
}

export interface MapLabel {
  text: string;
  point: WorldPoint;
  angle: number;
  minZoom: number;
}

export interface MapData {
  base: { land: Shape[]; streets: Street[]; labels: MapLabel[] };
  /** The demo trail: a closed loop along real paths. */
  route: Position[];
}

const requests = new Map<string, Promise<unknown>>();

/** Fetches a file that `prepareMapData` wrote, once. */
export function fetchMapData<Name extends keyof MapData>(name: Name, origin = ''): Promise<MapData[Name]> {
  if (!requests.has(name))
    requests.set(
      name,
      fetch(`${origin}/map/${name}.json`).then((response) => response.json()),
    );
  return requests.get(name) as Promise<MapData[Name]>;
}
