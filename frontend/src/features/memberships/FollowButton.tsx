import { router } from 'expo-router';
import { Button } from '@/components/ui/Button';
import { useSession } from '@/platform/session';
import { saveFollow, useMembership } from './use-memberships';

export function FollowButton({ kennelId }: { kennelId: string }) {
  const userId = useSession((session) => session.userId);
  const isFollowing = useMembership(kennelId)?.following === true;
  if (!userId) return <Button label="Sign in to follow" onPress={() => router.push('/sign-in')} />;
  return (
    <Button
      variant={isFollowing ? 'secondary' : 'primary'}
      icon={isFollowing ? 'checkmark' : 'add'}
      label={isFollowing ? 'Following' : 'Follow'}
      onPress={() => saveFollow(kennelId, userId, !isFollowing)}
    />
  );
}
