import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useUserId } from '@/platform/session';
import { useOwnProfile } from '../people/use-profiles';
import { signOutUser } from '../sign-in/sign-out';
import { VerifyEmailCard } from '../sign-in/VerifyEmailCard';

export function ProfileScreen() {
  const userId = useUserId();
  return (
    <Screen title="Profile" isTab>
      <Text variant="smallFigure">{useOwnProfile().data?.hashName}</Text>
      <VerifyEmailCard />
      <Button variant="neutral" label="Sign out" onPress={() => signOutUser(userId)} />
    </Screen>
  );
}
