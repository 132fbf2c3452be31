import type { Position } from '@packhorn/domain/geo/position';
import { getBearingDeg, getDestination, getPathLengthM } from '@packhorn/domain/geo/sphere';
import { HOUR_MS, SECOND_MS } from '@packhorn/domain/constants';
import type { Mark } from '@packhorn/domain/marks/mark';
import type { Run } from '@packhorn/domain/runs/run';
import { addBuiltInSymbols } from '@packhorn/domain/symbols/legend';
import type { MarkSymbol, Stroke } from '@packhorn/domain/symbols/symbol';
import { findNearestOffsetM, measurePath } from '@packhorn/domain/trail/measured-path';
import { simplifySegments } from '@packhorn/domain/trail/simplify-segments';
import { requireRun } from '@packhorn/backend/platform/documents';
import { DEMO_FINISHED_RUN_IDS, DEMO_KENNEL_ID, DEMO_LIVE_RUN_ID } from '../../demo';
import { getRoutePosition } from '../../route';
import type { SeedContext } from '../seed-demo';
import { buildMark, buildSymbol, buildTrailLine } from '../trail-builders';

const SAMPLE_STEP_M = 10;
const FALSE_TRAIL_LENGTH_M = 130;
const FRONT_RUNNER_SPEED_MPS = 3;

const parseStroke = (text: string): Stroke => ({
  points: text.split(' ').map((pair) => {
    const [x = 0, y = 0] = pair.split(',').map(Number);
    return { x, y };
  }),
});
const ELK_STROKES = [
  '38,50 50,47 62,50 60,70 56,88 44,88 40,70 38,50',
  '39,49 24,43 14,32 10,16',
  '61,49 76,43 86,32 90,16',
  '26,43 30,30 30,18',
  '74,43 70,30 70,18',
].map(parseStroke);

const LIBRARY_CHOICES = [
  'onOn',
  'trueTrail',
  'checkBack',
  'regroup',
  'fishHook',
  'view',
  'songStop',
  'caution',
  'onInn',
] as const;
const KENNEL_SYMBOLS: MarkSymbol[] = [
  buildSymbol('view', {
    id: 'elk',
    glyph: { kind: 'drawing', strokes: ELK_STROKES },
    color: 'orange',
    label: 'Elk stop',
    explanation: 'Hands on head, make antlers, and wait for the walkers.',
  }),
  ...LIBRARY_CHOICES.map((name) => buildSymbol(name)),
  buildSymbol('onOn', {
    id: 'beerNear',
    glyph: { kind: 'text', text: 'BN' },
    color: 'yellow',
    label: 'Beer near',
    explanation: 'The drink stop is just round the corner.',
  }),
].map((symbol, index) => ({ ...symbol, sortIndex: symbol.sortIndex + index }));

/** A mark with a `userId` is the pack's; the rest are the hare's. */
const MARK_PLAN: { typeId: string; fraction: number; userId?: string; note?: string }[] = [
  { typeId: 'trueTrail', fraction: 0.06 },
  { typeId: 'default-check', fraction: 0.13 },
  { typeId: 'default-check', fraction: 0.131, userId: 'simulated1' },
  { typeId: 'on-on-call', fraction: 0.13, userId: 'simulated0' },
  { typeId: 'default-falseTrail', fraction: 0.14, userId: 'simulated2', note: 'Ends in nettles' },
  { typeId: 'caution', fraction: 0.22, note: 'Slippery steps' },
  { typeId: 'onOn', fraction: 0.29, userId: 'simulated0' },
  { typeId: 'elk', fraction: 0.38 },
  { typeId: 'default-check', fraction: 0.47 },
  { typeId: 'beerNear', fraction: 0.55 },
  { typeId: 'default-drinkStop', fraction: 0.62, note: 'Behind the big oak' },
  { typeId: 'view', fraction: 0.71 },
  { typeId: 'fishHook', fraction: 0.79 },
  { typeId: 'songStop', fraction: 0.87 },
  { typeId: 'onInn', fraction: 0.95 },
];

/** Lays the demo loop from the run's own start. */
function buildTrail(run: Run, route: Position[], now: number) {
  const lengthM = getPathLengthM(route);
  const startOffsetM =
    (run.start && findNearestOffsetM(measurePath([route]), run.start, { radiusM: Infinity })) ?? 0;
  const getPosition = (offsetM: number) => getRoutePosition(route, startOffsetM + offsetM);
  const laidAt = run.startAt - 3 * HOUR_MS;

  const marks = MARK_PLAN.map(({ typeId, fraction, userId, note = '' }): Mark => {
    const offsetM = fraction * lengthM;
    const meaning = addBuiltInSymbols(KENNEL_SYMBOLS).find(({ id }) => id === typeId)?.meaning;
    const trailPosition = getPosition(offsetM);
    const bearingDeg = Math.round(getBearingDeg(trailPosition, getPosition(offsetM + 80)));
    return buildMark({
      ...(meaning === 'falseTrail'
        ? getDestination(trailPosition, bearingDeg + 90, FALSE_TRAIL_LENGTH_M)
        : trailPosition),
      typeId,
      meaning,
      note,
      userId: userId ?? 'hare',
      official: !userId,
      at: (userId ? run.startAt : laidAt) + Math.round(offsetM / FRONT_RUNNER_SPEED_MPS) * SECOND_MS,
      bearingDeg: ['trueTrail', 'on-on-call'].includes(typeId) ? bearingDeg : null,
    });
  });
  const samples = Array.from({ length: Math.ceil(lengthM / SAMPLE_STEP_M) }, (_, index) =>
    getPosition(index * SAMPLE_STEP_M),
  );
  return {
    line: buildTrailLine(simplifySegments([samples]), { updatedAt: laidAt }),
    marks: marks.filter((mark) => mark.at <= now),
  };
}

export async function runSeedStep({ db, route, now }: SeedContext): Promise<void> {
  const batch = db.batch();
  const addDocument = (collection: string, { id, ...fields }: { id: string }) =>
    batch.set(db.doc(`${collection}/${id}`), fields);

  KENNEL_SYMBOLS.forEach((symbol) => addDocument(`kennels/${DEMO_KENNEL_ID}/markTypes`, symbol));
  for (const runId of [DEMO_LIVE_RUN_ID, ...DEMO_FINISHED_RUN_IDS]) {
    const { line, marks } = buildTrail(await requireRun(db, runId), route, now);
    addDocument(`runs/${runId}/trailLines`, line);
    marks.forEach((mark) => addDocument(`runs/${runId}/marks`, mark));
  }
  await batch.commit();
}
