import { useFocusEffect } from 'expo-router';
import { goBack } from '@/components/ui/TopBar';

/** A public screen pushes this route to ask for a sign-in: `SignInGate` renders it only once there is one. */
export function ReturnAfterSignIn() {
  useFocusEffect(goBack);
  return null;
}
