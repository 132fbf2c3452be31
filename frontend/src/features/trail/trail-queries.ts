import { type Mark, markSchema } from '@packhorn/domain/marks/mark';
import { type MarkSymbol, symbolSchema } from '@packhorn/domain/symbols/symbol';
import {
  getTrailStatePath,
  type TrailAccess,
  type TrailState,
  trailStateSchema,
} from '@packhorn/domain/trail/reveal';
import { type TrailLine, trailLineSchema } from '@packhorn/domain/trail/trail-line';
import { uncoveredLineSchema } from '@packhorn/domain/trail/uncovered-line';
import type { DocumentSpec, QuerySpec } from '@/platform/firebase/query-spec';

export const getMarksCacheKey = (runId: string): string => `marks-${runId}`;

export function getTrailStateSpec(runId: string): DocumentSpec<TrailState> {
  return { path: getTrailStatePath(runId), schema: trailStateSchema };
}

/** Pass the result through `addBuiltInSymbols`. */
export function getSymbolsSpec(kennelId: string): QuerySpec<MarkSymbol> {
  return { collection: `kennels/${kennelId}/markTypes`, schema: symbolSchema };
}

export function getHazardsSpec(runId: string): QuerySpec<Mark> {
  return { collection: `runs/${runId}/marks`, schema: markSchema, where: [['meaning', '==', 'hazard']] };
}

/** The queries that the rules allow with `access`. A hazard can match two of them, so index the results by id. */
export function listMarkSpecs(runId: string, access: TrailAccess): QuerySpec<Mark>[] {
  if (access === 'all') return [{ collection: `runs/${runId}/marks`, schema: markSchema }];
  const alwaysVisibleSpecs: QuerySpec<Mark>[] = [
    { collection: `runs/${runId}/marks`, schema: markSchema, where: [['official', '==', false]] },
    getHazardsSpec(runId),
  ];
  if (access === 'none') return alwaysVisibleSpecs;
  return [
    ...alwaysVisibleSpecs,
    { collection: `runs/${runId}/marks`, schema: markSchema, where: [['uncoveredAt', '>', 0]] },
  ];
}

function getUncoveredLinesSpec(runId: string): QuerySpec<TrailLine> {
  return { collection: `runs/${runId}/uncoveredLines`, schema: uncoveredLineSchema };
}

export function listLineSpecs(runId: string, access: TrailAccess): QuerySpec<TrailLine>[] {
  if (access === 'all') return [{ collection: `runs/${runId}/trailLines`, schema: trailLineSchema }];
  return access === 'uncovered' ? [getUncoveredLinesSpec(runId)] : [];
}
