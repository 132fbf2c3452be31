import { SECOND_MS } from '@packhorn/domain/constants';
import type { Position } from '@packhorn/domain/geo/position';
import { formatAge } from '@packhorn/domain/time/format';
import type { Runner } from '@packhorn/domain/tracking/pack-state';
import { findFrontRunner, isStale } from '@packhorn/domain/tracking/runner-status';
import type { Fix } from '@packhorn/domain/tracking/track-point';
import { createViewportProjection, type ViewportProjection } from '@/components/map/viewport-projection';
import { getUserColor } from '@/components/user-color';
import type { RenderedPin, Scene, SceneLine, ScenePin, Viewport } from '@/platform/map-scene';
import { palette } from '@/theme';
import {
  estimateNameWidth,
  estimateTextWidth,
  getDotRectangle,
  getPinGeometry,
  LABEL_PADDING_PX,
  type LabelSide,
  MAX_LABEL_COUNT,
  placeLabels,
} from './label-layout';
import { DOT_SIZES_PX, type RunnerAppearance, type RunnerKind } from './runner-appearance';

export const FADED_OPACITY = 0.6;
/** Each tail is two native polylines, and more than this many only hide the streets. */
export const MAX_TAIL_COUNT = 40;
export const GLIDE_DURATION_MS = 2 * SECOND_MS;

const MAX_FULL_SIZE_DOT_COUNT = 60;
const OWN_NAME = 'You';
const TAIL_WIDTH_PX = 3;
/** The user's own dot gets a fix every second. */
const OWN_GLIDE_DURATION_MS = SECOND_MS;
/** Runners are drawn above marks and photos. */
const BASE_Z_INDEX = 20;
const PRIORITIES = { finished: 0, runner: 1, stale: 2, frontRunner: 3, hare: 4, own: 5, selected: 6 };

export interface PackSceneOptions {
  runners: readonly Runner[];
  start: Position | null;
  now: number;
  /** Without one, collisions are unknown and names may overlap. */
  viewport: Viewport | null;
  ownUserId?: string;
  /** Where to draw the user's dot, whether or not they are among `runners`. It never makes them the front runner. */
  ownFix?: Fix | null;
  selectedRunnerId?: string | null;
  /** Runners whom another pin already names. */
  unlabelledIds?: readonly string[];
  /** Pins of other layers that names must not cover. */
  obstacles?: readonly Pick<RenderedPin, 'position' | 'size' | 'anchor'>[];
  /** False for a caller that interpolates positions itself, such as a replay. */
  isGliding?: boolean;
}

type DrawnRunner = Pick<Runner, 'id' | 'hashName' | 'isHare' | 'activity' | 'position' | 'tail'>;

interface Dot {
  runner: DrawnRunner;
  kind: RunnerKind;
  color: string;
  name: string;
  note: string | null;
  labelWidth: number;
  isFrontRunner: boolean;
  priority: number;
}

function getKind(
  runner: DrawnRunner,
  isFrontRunner: boolean,
  { ownUserId, runners }: PackSceneOptions,
): RunnerKind {
  if (runner.id === ownUserId) return 'own';
  if (runner.isHare) return 'hare';
  if (isFrontRunner) return 'frontRunner';
  return runners.length > MAX_FULL_SIZE_DOT_COUNT ? 'compact' : 'runner';
}

function getNote(runner: DrawnRunner, now: number): string | null {
  if (runner.activity === 'finished') return 'in';
  return isStale(runner, now) ? formatAge(now - runner.position.t) : null;
}

function getPriority(
  runner: DrawnRunner,
  kind: RunnerKind,
  { now, selectedRunnerId }: PackSceneOptions,
): number {
  if (runner.id === selectedRunnerId) return PRIORITIES.selected;
  if (kind !== 'runner' && kind !== 'compact') return PRIORITIES[kind];
  if (runner.activity === 'finished') return PRIORITIES.finished;
  return isStale(runner, now) ? PRIORITIES.stale : PRIORITIES.runner;
}

function createDot(runner: DrawnRunner, isFrontRunner: boolean, options: PackSceneOptions): Dot {
  const isOwn = runner.id === options.ownUserId;
  const kind = getKind(runner, isFrontRunner, options);
  const name = isOwn ? OWN_NAME : runner.hashName;
  const note = getNote(runner, options.now);
  const nameWidth = estimateNameWidth(name);
  return {
    runner,
    kind,
    color: isOwn ? palette.information : getUserColor(runner.id),
    name,
    note,
    labelWidth: nameWidth + (note ? estimateTextWidth(` · ${note}`) : 0) + 2 * LABEL_PADDING_PX,
    isFrontRunner,
    priority: getPriority(runner, kind, options),
  };
}

function listDrawnRunners({ runners, ownUserId, ownFix }: PackSceneOptions): readonly DrawnRunner[] {
  if (!ownUserId || !ownFix) return runners;
  const tracked = runners.find((runner) => runner.id === ownUserId);
  const tail = tracked && tracked.activity !== 'finished' ? tracked.tail : [];
  return [
    ...runners.filter((runner) => runner !== tracked),
    {
      id: ownUserId,
      hashName: OWN_NAME,
      isHare: tracked?.isHare ?? false,
      activity: 'moving',
      position: ownFix,
      tail,
    },
  ];
}

function placeDotLabels(
  dots: Dot[],
  projection: ViewportProjection | null,
  { unlabelledIds = [], obstacles = [] }: PackSceneOptions,
): Map<string, LabelSide> {
  if (!projection) return new Map(dots.slice(0, MAX_LABEL_COUNT).map(({ runner }) => [runner.id, 'top']));
  const requests = dots.map(({ runner, kind, labelWidth, priority }) => ({
    id: runner.id,
    center: projection.toPixel(runner.position),
    dotSize: DOT_SIZES_PX[kind],
    labelWidth,
    isEssential: priority === PRIORITIES.selected,
  }));
  const pinRectangles = obstacles
    .filter(({ position }) => projection.isVisible(position))
    .map(({ position, size, anchor }) => {
      const { x, y } = projection.toPixel(position);
      return { x: x - anchor.x * size.width, y: y - anchor.y * size.height, ...size };
    });
  return placeLabels(
    requests.filter(({ id }) => !unlabelledIds.includes(id)),
    [...requests.map(getDotRectangle), ...pinRectangles],
    projection.size,
  );
}

function describeDot({ runner, name, note, isFrontRunner }: Dot): string {
  const state = runner.activity === 'finished' ? note : note && `last seen ${note} ago`;
  return [name, runner.isHare && 'hare', isFrontRunner && 'front runner', state].filter(Boolean).join(', ');
}

function createPin(dot: Dot, side: LabelSide | undefined, isGliding: boolean): ScenePin<RunnerAppearance> {
  const { runner, kind, color, name, note, isFrontRunner, priority } = dot;
  const label = side ? { name, note, side, width: dot.labelWidth } : null;
  const glideDurationMs = kind === 'own' ? OWN_GLIDE_DURATION_MS : GLIDE_DURATION_MS;
  return {
    id: runner.id,
    position: runner.position,
    accessibilityLabel: describeDot(dot),
    appearance: { kind, color, isFrontRunner, isSelected: priority === PRIORITIES.selected, label },
    ...getPinGeometry(DOT_SIZES_PX[kind], label),
    opacity: note ? FADED_OPACITY : 1,
    zIndex: BASE_Z_INDEX + priority,
    glideDurationMs: isGliding ? glideDurationMs : 0,
  };
}

function createTail({ runner, color }: Dot): SceneLine {
  return { id: runner.id, path: runner.tail, color, width: TAIL_WIDTH_PX };
}

export function buildPackScene(
  options: PackSceneOptions,
): Required<Omit<Scene<RunnerAppearance>, 'circles'>> {
  const { runners, start, now, viewport, isGliding = true } = options;
  const frontRunner = start && runners.length > 1 ? findFrontRunner(runners, start, now) : null;
  const dots = listDrawnRunners(options).map((runner) =>
    createDot(runner, runner.id === frontRunner?.id, options),
  );
  const projection = viewport && createViewportProjection(viewport);

  // Ties are broken by id, so that the same names win from one update to the next.
  const visibleDots = dots
    .filter(({ runner }) => !projection || projection.isVisible(runner.position))
    .sort((a, b) => b.priority - a.priority || (a.runner.id < b.runner.id ? -1 : 1));
  const labelSides = placeDotLabels(visibleDots, projection, options);

  return {
    pins: dots.map((dot) => createPin(dot, labelSides.get(dot.runner.id), isGliding)),
    lines: visibleDots
      .filter(({ runner, note }) => !note && runner.tail.length > 1)
      .slice(0, MAX_TAIL_COUNT)
      .map(createTail),
  };
}
