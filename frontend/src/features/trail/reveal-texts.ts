import type { RevealMode } from '@packhorn/domain/trail/reveal';
import type { IconName } from '@/components/ui/Icon';

export const REVEAL_TEXTS: Record<RevealMode, { icon: IconName; title: string; detail: string }> = {
  now: {
    icon: 'eye',
    title: 'Shown to the pack now',
    detail: 'Everything shows as soon as you lay it.',
  },
  progressive: {
    icon: 'footsteps',
    title: 'Uncovered as the pack reaches it',
    detail: 'The trail appears behind the front runners.',
  },
  afterRun: {
    icon: 'eye-off',
    title: 'Hidden until after the run',
    detail: 'The pack has only your flour to follow.',
  },
};
