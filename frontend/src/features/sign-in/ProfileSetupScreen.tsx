import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { ProfileForm } from '../people/ProfileForm';
import { createProfile } from '../people/save-profile';
import { signOutUser } from './sign-out';

export function ProfileSetupScreen({ userId }: { userId: string }) {
  return (
    <Screen>
      <Text role="heading" variant="tabTitle">
        What does the pack call you?
      </Text>
      <Text color="textMuted">
        Not named yet? Go by “Just” and your first name. Other hashers see your hash name and home kennel,
        never your email.
      </Text>
      <ProfileForm
        initialValues={{ hashName: '', homeKennelId: null }}
        submitLabel="On on"
        onSubmit={(values) => createProfile(userId, values)}
      />
      <Button variant="link" label="Sign out" onPress={() => signOutUser(userId)} />
    </Screen>
  );
}
