import { Button } from '@/components/ui/Button';
import { askConfirmation } from '@/components/ui/confirm';
import { showToast } from '@/components/ui/toast';
import { reportError } from '@/platform/crash-reports';
import { describeError } from '@/platform/errors';
import { useUserId } from '@/platform/session';
import { blockUser, unblockUser, useBlockedUserIds } from './user-settings';

interface Props {
  userId: string;
  hashName: string;
  variant: 'link' | 'delete';
  /** Runs when the user has confirmed a block. */
  onBlock?: () => void;
}

/** The result is shown in a toast, because a change usually unmounts the row that holds the button. */
function showFailure(error: unknown): void {
  reportError(error);
  showToast(describeError(error));
}

/** Blocks the user after a confirmation, or unblocks them if they are blocked. */
export function BlockButton({ userId, hashName, variant, onBlock }: Props) {
  const ownUserId = useUserId();
  const isBlocked = useBlockedUserIds().includes(userId);
  const label = isBlocked ? 'Unblock' : 'Block';

  async function toggleBlock(): Promise<void> {
    if (isBlocked) return unblockUser(ownUserId, userId);
    const isConfirmed = await askConfirmation({
      title: `Block ${hashName}?`,
      message: "They can't message you, and you won't see what they write in groups. Undo it in Profile.",
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onBlock?.();
    await blockUser(ownUserId, userId);
    showToast(`${hashName} is blocked`);
  }

  return (
    <Button
      variant={variant}
      label={label}
      aria-label={`${label} ${hashName}`}
      onPress={() => toggleBlock().catch(showFailure)}
    />
  );
}
