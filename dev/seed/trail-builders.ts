import { EMPTY_ANNOTATION, type Mark } from '@packhorn/domain/marks/mark';
import { getLibraryDesign } from '@packhorn/domain/symbols/library';
import type { LibraryName } from '@packhorn/domain/symbols/library-paths';
import type { MarkSymbol } from '@packhorn/domain/symbols/symbol';
import { encodeSegments } from '@packhorn/domain/trail/segment-codec';
import type { Segments, TrailLine } from '@packhorn/domain/trail/trail-line';
import { createId, DEFAULT_POSITION } from './builders';

/** An active symbol from the library, whose id is its `name`. */
export function buildSymbol(name: LibraryName, overrides: Partial<MarkSymbol> = {}): MarkSymbol {
  return { ...getLibraryDesign(name), id: name, sortIndex: 3, status: 'active', ...overrides };
}

/** An unofficial check that was dropped just now, unless `overrides` say otherwise. */
export function buildMark(overrides: Partial<Mark> = {}): Mark {
  return {
    id: createId('mark'),
    userId: 'member',
    typeId: 'default-check',
    meaning: 'check',
    ...DEFAULT_POSITION,
    at: Date.now(),
    official: false,
    ...EMPTY_ANNOTATION,
    ...overrides,
  };
}

export function buildTrailLine(segments: Segments, overrides: Partial<TrailLine> = {}): TrailLine {
  return {
    id: createId('line'),
    userId: 'hare',
    name: 'Runners',
    color: 'pink',
    path: encodeSegments(segments),
    updatedAt: Date.now(),
    ...overrides,
  };
}
