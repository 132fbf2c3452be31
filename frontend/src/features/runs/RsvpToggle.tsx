import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { playSuccessHaptic } from '@/platform/haptics';
import { useSession } from '@/platform/session';
import { saveRsvp, useGoingRunIds } from './use-rsvps';

function useRsvpToggle(runId: string) {
  const userId = useSession((session) => session.userId);
  const isGoing = useGoingRunIds().includes(runId);

  function toggleRsvp(): void {
    if (!userId) return router.push('/sign-in');
    saveRsvp(runId, userId, isGoing ? 'notGoing' : 'going');
    playSuccessHaptic();
  }

  return {
    isGoing,
    label: isGoing ? 'Going' : 'RSVP',
    icon: isGoing ? 'checkmark' : 'add',
    onPress: toggleRsvp,
  } as const;
}

export function RsvpChip({ runId }: { runId: string }) {
  const { isGoing, ...props } = useRsvpToggle(runId);
  return <Chip {...props} isSelected={isGoing} />;
}

export function RsvpButton({ runId }: { runId: string }) {
  const { isGoing, ...props } = useRsvpToggle(runId);
  return <Button {...props} variant={isGoing ? 'neutral' : 'secondary'} />;
}
