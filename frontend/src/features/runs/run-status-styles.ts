import type { RunStatus } from '@packhorn/domain/runs/run-status';
import type { PaletteColor } from '@/theme';

export const RUN_STATUS_STYLES: Record<RunStatus, { label: string; color: PaletteColor }> = {
  planned: { label: 'Planned', color: 'actionText' },
  live: { label: 'Live', color: 'good' },
  finished: { label: 'Finished', color: 'textMuted' },
  cancelled: { label: 'Cancelled', color: 'dangerText' },
};
