import type { ChalkColor } from '@packhorn/domain/symbols/symbol';
import { palette, runnerColors } from '@/theme';

export const CHALK_COLOR_VALUES: Record<ChalkColor, string> = {
  white: palette.textStrong,
  yellow: palette.caution,
  orange: palette.actionText,
  red: palette.dangerText,
  pink: runnerColors[3],
  violet: runnerColors[7],
  blue: runnerColors[2],
  green: palette.good,
};
