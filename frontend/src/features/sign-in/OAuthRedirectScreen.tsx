import { useFocusEffect } from 'expo-router';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { LoadingState } from '@/components/ui/EmptyState';
import { goBack } from '@/components/ui/TopBar';

function completeRedirect(): void {
  // In a browser this closes the pop-up. On a phone the pending auth request has already received the URL.
  if (maybeCompleteAuthSession().type !== 'success') goBack();
}

export function OAuthRedirectScreen() {
  useFocusEffect(completeRedirect);
  return <LoadingState message="Signing you in…" />;
}
