import type { Run } from '@packhorn/domain/runs/run';
import { acceptsRsvps } from '@packhorn/domain/runs/run-status';
import { type ReactNode, useEffect } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { useNow } from '@/platform/clock';
import { usePendingPayloads } from '@/platform/outbox/outbox';
import { IWasThereButton } from '../history/IWasThereButton';
import { useOwnAttendance } from '../history/use-own-attendance';
import { followLane } from '../memberships/follow-lane';
import { FollowButton } from '../memberships/FollowButton';
import { useMembership } from '../memberships/use-memberships';
import { rsvpLane } from '../runs/rsvp-lane';
import { RsvpButton } from '../runs/RsvpToggle';
import { useGoingRunIds } from '../runs/use-rsvps';

interface Props {
  kennelId: string;
  message: string;
  /** Whether the server has acknowledged the action that makes the user a member. */
  hasJoined: boolean;
  onJoin: () => void;
  children: ReactNode;
}

function JoinPrompt({ kennelId, message, hasJoined, onJoin, children }: Props) {
  const isBarred = useMembership(kennelId)?.isBarred;
  useEffect(() => {
    if (hasJoined) onJoin();
  }, [hasJoined, onJoin]);

  if (isBarred) {
    return (
      <EmptyState
        icon="lock-closed"
        title="This chat is closed to you"
        message="Ask one of the kennel's admins."
      />
    );
  }
  return (
    <>
      <EmptyState icon="chatbubbles" title="Join this chat" message={message} />
      {children}
    </>
  );
}

export function KennelJoinPrompt({ kennelId, onJoin }: { kennelId: string; onJoin: () => void }) {
  const isFollowing = useMembership(kennelId)?.following === true;
  const isSynced = usePendingPayloads(followLane).length === 0;
  return (
    <JoinPrompt
      kennelId={kennelId}
      message="It's for everyone who follows the kennel."
      hasJoined={isFollowing && isSynced}
      onJoin={onJoin}
    >
      <FollowButton kennelId={kennelId} />
    </JoinPrompt>
  );
}

export function RunJoinPrompt({ run, onJoin }: { run: Run; onJoin: () => void }) {
  const now = useNow();
  const isGoing = useGoingRunIds().includes(run.id);
  const isSynced = usePendingPayloads(rsvpLane).length === 0;
  const hasAttended = Boolean(useOwnAttendance(run.id).data?.length);
  return (
    <JoinPrompt
      kennelId={run.kennelId}
      message="It's for everyone who's going to the run, or was there."
      hasJoined={hasAttended || (isGoing && isSynced)}
      onJoin={onJoin}
    >
      {acceptsRsvps(run, now) ? <RsvpButton runId={run.id} /> : <IWasThereButton run={run} />}
    </JoinPrompt>
  );
}
