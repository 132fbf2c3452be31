import type { LabelSide } from './label-layout';

/** `compact` is an ordinary runner in a large pack. */
export type RunnerKind = 'own' | 'hare' | 'frontRunner' | 'runner' | 'compact';

export const DOT_SIZES_PX: Record<RunnerKind, number> = {
  own: 32,
  hare: 32,
  frontRunner: 28,
  runner: 20,
  compact: 13,
};

export interface RunnerLabel {
  name: string;
  /** The age of a stale position, or "in" once the runner has stopped tracking. */
  note: string | null;
  side: LabelSide;
  width: number;
}

export interface RunnerAppearance {
  kind: RunnerKind;
  color: string;
  /** Also true for a hare or the user, who keep their own shapes. */
  isFrontRunner: boolean;
  isSelected: boolean;
  label: RunnerLabel | null;
}
