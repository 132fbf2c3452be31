import { formatRunTitle, type Run } from '@packhorn/domain/runs/run';
import { formatLocalDate } from '@packhorn/domain/time/format';
import { router } from 'expo-router';
import { ListRow } from '@/components/ui/ListRow';

export function PastRunRow({ run, now }: { run: Run; now: number }) {
  return (
    <ListRow
      testID={`past-run-${run.id}`}
      title={formatRunTitle(run)}
      subtitle={[formatLocalDate(run.startAt, run.tz, now), run.startName].filter(Boolean).join(' · ')}
      onPress={() => router.push(`/run/${run.id}`)}
    />
  );
}
