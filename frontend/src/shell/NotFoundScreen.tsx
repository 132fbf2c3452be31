import { router } from 'expo-router';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

export function NotFoundScreen() {
  return (
    <Screen>
      <EmptyState
        icon="trail-sign"
        title="False trail"
        message="This link doesn't lead anywhere in Packhorn."
        action={{ label: 'Go to runs', onPress: () => router.replace('/') }}
      />
    </Screen>
  );
}
