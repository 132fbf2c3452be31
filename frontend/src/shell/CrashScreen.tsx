import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { reportError } from '@/platform/crash-reports';

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  useEffect(() => reportError(error), [error]);
  return (
    <Screen>
      <EmptyState
        icon="alert-circle"
        title="Packhorn hit a problem"
        message="Anything waiting to be sent is still on your phone."
        action={{ label: 'Try again', onPress: retry }}
      />
    </Screen>
  );
}
