import { indexById } from '@packhorn/domain/collections';
import { markSchema } from '@packhorn/domain/marks/mark';
import type { Run } from '@packhorn/domain/runs/run';
import {
  getTrailAccess,
  isMarkVisible,
  type TrailAccess,
  type VisibleTrail,
  visibleTrailSchema,
} from '@packhorn/domain/trail/reveal';
import { type TrailLine, trailLineSchema } from '@packhorn/domain/trail/trail-line';
import { rewindUncoveredLine, uncoveredLineSchema } from '@packhorn/domain/trail/uncovered-line';
import type { Firestore } from 'firebase-admin/firestore';
import { readQuery } from '../platform/documents';
import { readSymbols } from '../symbols/read-symbols';
import { readTrailState } from './trail-state';

async function readVisibleLines(
  db: Firestore,
  runId: string,
  access: TrailAccess,
  until: number,
): Promise<TrailLine[]> {
  if (access === 'none') return [];
  const lines = await readQuery(db.collection(`runs/${runId}/trailLines`), trailLineSchema);
  if (access === 'all') return lines.filter((line) => line.updatedAt <= until);
  const uncoveredById = indexById(
    await readQuery(db.collection(`runs/${runId}/uncoveredLines`), uncoveredLineSchema),
  );
  return lines.flatMap((line) => rewindUncoveredLine(line, uncoveredById.get(line.id), until) ?? []);
}

/** The marks and lines that the pack could see at `until`, with their symbols and without user ids or notes. */
export async function readVisibleTrail(db: Firestore, run: Run, until: number): Promise<VisibleTrail> {
  const { revealMode } = await readTrailState(db, run.id);
  const access = getTrailAccess(run, revealMode, until);
  const [allMarks, allSymbols, lines] = await Promise.all([
    readQuery(db.collection(`runs/${run.id}/marks`), markSchema),
    readSymbols(db, run.kennelId),
    readVisibleLines(db, run.id, access, until),
  ]);
  const marks = allMarks.filter((mark) => isMarkVisible(mark, access, until));
  const usedSymbolIds = new Set(marks.map((mark) => mark.typeId));
  const symbols = allSymbols.filter((symbol) => usedSymbolIds.has(symbol.id));
  // Parsing strips the fields that an anonymous viewer must not get.
  return visibleTrailSchema.parse({ marks, symbols, lines });
}
