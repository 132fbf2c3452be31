import type { Run } from '@packhorn/domain/runs/run';
import { router } from 'expo-router';
import { Card } from '@/components/ui/Card';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { CheckInRow } from '../check-in/CheckInRow';
import { useHasRole } from '../memberships/use-memberships';

export function RunOfficerCard({ run }: { run: Run }) {
  const isCashier = useHasRole(run.kennelId, 'cashier');
  const isAdmin = useHasRole(run.kennelId, 'admin');
  if (!isCashier) return null;
  return (
    <Card title="Mismanagement" icon="briefcase">
      <CheckInRow run={run} />
      {isAdmin && (
        <ChipRow>
          <Chip icon="create" label="Edit run" onPress={() => router.push(`/run/${run.id}/edit`)} />
          <Chip icon="newspaper" label="Write-up" onPress={() => router.push(`/run/${run.id}/write-up`)} />
        </ChipRow>
      )}
    </Card>
  );
}
