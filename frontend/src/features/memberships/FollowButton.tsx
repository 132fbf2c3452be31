import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { getLaneSender } from '@/platform/outbox/outbox';
import { useSession } from '@/platform/session';
import { followLane } from './follow-lane';
import { useMembership } from './use-memberships';

export function FollowButton({ kennelId }: { kennelId: string }) {
  const userId = useSession((session) => session.userId);
  const isFollowing = useMembership(kennelId)?.following === true;
  if (!userId) return <Button label="Sign in to follow" onPress={() => router.push('/sign-in')} />;
  return (
    <Button
      variant={isFollowing ? 'secondary' : 'primary'}
      icon={isFollowing ? 'checkmark' : 'add'}
      label={isFollowing ? 'Following' : 'Follow'}
      onPress={() =>
        getLaneSender(followLane, userId).enqueue(kennelId, { kennelId, userId, following: !isFollowing })
      }
    />
  );
}
