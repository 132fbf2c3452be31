import type { DirectoryEntry } from '@packhorn/domain/directory/entry';
import { router } from 'expo-router';
import { Card } from '@/components/ui/Card';
import { askConfirmation } from '@/components/ui/confirm';
import { Text } from '@/components/ui/Text';
import { KennelRow } from '../explore/suggestion-rows';

export function confirmSeparateKennel(duplicate: DirectoryEntry): Promise<boolean> {
  return askConfirmation({
    title: 'Is it a different kennel?',
    message: `${duplicate.name} is already listed nearby.`,
    confirmLabel: 'Yes, list it',
    cancelLabel: 'Go back',
  });
}

export function DuplicateWarning({ duplicates }: { duplicates: DirectoryEntry[] }) {
  if (duplicates.length === 0) return null;
  return (
    <Card role="status" title="Already listed?" icon="warning" stripeColor="caution">
      <Text>If this is your kennel, open it to follow or claim it instead.</Text>
      {duplicates.map((kennel) => (
        <KennelRow key={kennel.id} kennel={kennel} onPress={() => router.push(`/kennel/${kennel.id}`)} />
      ))}
    </Card>
  );
}
