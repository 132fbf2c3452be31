import { encodeSegments } from '@packhorn/domain/trail/segment-codec';
import { chooseLineColor, type MapLine, type Segments } from '@packhorn/domain/trail/trail-line';
import { randomUUID } from 'expo-crypto';
import { getNow } from '@/platform/clock';
import { enqueueTrailChange } from '../marks/enqueue-change';

const SUGGESTED_NAMES = ['Runners', 'Walkers'];

export type LineHeader = Omit<MapLine, 'path'>;

/** A new id, with a name and a colour that `otherLines` do not use. */
export function createLineHeader(otherLines: readonly MapLine[]): LineHeader {
  const name = SUGGESTED_NAMES.find((candidate) => otherLines.every((line) => line.name !== candidate));
  return {
    id: randomUUID(),
    name: name ?? `Line ${otherLines.length + 1}`,
    color: chooseLineColor(otherLines),
  };
}

export function saveLine(
  userId: string,
  runId: string,
  { id, name, color }: LineHeader,
  segments: Segments,
): void {
  const line = { id, name, color, path: encodeSegments(segments), userId, updatedAt: getNow() };
  enqueueTrailChange(userId, { kind: 'saveLine', runId, line });
}
