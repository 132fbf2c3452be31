import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { askConfirmation } from '@/components/ui/confirm';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { type RefusedRecord, useRefusedRecords } from '@/platform/outbox/outbox';

async function discardRecords(records: RefusedRecord[]): Promise<void> {
  const isConfirmed = await askConfirmation({
    title: records.length > 1 ? `Discard all ${records.length}?` : 'Discard this?',
    message: 'This phone has the only copy.',
    confirmLabel: 'Discard',
    isDestructive: true,
  });
  if (isConfirmed) records.forEach((record) => record.discard());
}

export function RefusedRecordsScreen() {
  const records = useRefusedRecords();
  return (
    <Screen
      title="Not accepted"
      action={
        records.length > 1 && (
          <Button variant="link" label="Discard all" onPress={() => discardRecords(records)} />
        )
      }
    >
      {records.length === 0 && (
        <EmptyState
          icon="checkmark-circle"
          title="All clear"
          message="Nothing you sent has been turned down."
        />
      )}
      {records.map((record) => (
        <Card key={record.id} stripeColor="caution">
          <Text variant="rowTitle">{record.description}</Text>
          <Text color="textMuted">{record.reason}</Text>
          <Button variant="secondary" label="Try again" onPress={record.retry} />
          <Button variant="delete" label="Discard" onPress={() => discardRecords([record])} />
        </Card>
      ))}
    </Screen>
  );
}
