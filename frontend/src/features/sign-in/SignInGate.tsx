import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { LoadingState } from '@/components/ui/EmptyState';
import { RemoteView } from '@/components/ui/RemoteView';
import { Screen } from '@/components/ui/Screen';
import { UserIdContext, useSession } from '@/platform/session';
import { useOwnProfile } from '../people/use-profiles';
import { ProfileSetupScreen } from './ProfileSetupScreen';
import { SignInScreen } from './SignInScreen';

/** Shows sign-in and profile setup in place of a screen, so that a link still opens its target afterwards. */
export function SignInGate({ children }: { children: ReactNode }) {
  const { isRestored, userId } = useSession();
  const profile = useOwnProfile();
  const isFocused = useIsFocused();

  if (userId && profile.data)
    return (
      <UserIdContext key={userId} value={userId}>
        {children}
      </UserIdContext>
    );
  if (!isFocused) return null;
  if (!isRestored) return <LoadingState message="Starting Packhorn…" />;
  if (!userId) return <SignInScreen />;
  if (profile.data === null) return <ProfileSetupScreen userId={userId} />;
  return (
    <Screen>
      <RemoteView remote={profile} subject="your profile">
        {() => null}
      </RemoteView>
    </Screen>
  );
}
