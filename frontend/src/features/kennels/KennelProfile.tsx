import { getLastRunTime, listPostedRuns } from '@packhorn/domain/directory/entry';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { useNow } from '@/platform/clock';
import { mapRemote } from '@/platform/firebase/remote';
import { DirectoryRunCard } from '../explore/ResultCard';
import { useDirectory } from '../explore/use-directory';
import { FollowButton } from '../memberships/FollowButton';
import { UpcomingRuns } from './kennel-runs';
import { KennelLoader } from './KennelLoader';
import { KennelScreen } from './KennelScreen';
import { KennelSummary } from './KennelSummary';
import { useKennel } from './use-kennels';

function FullProfile({ kennelId }: { kennelId: string }) {
  return <KennelLoader kennelId={kennelId}>{(kennel) => <KennelScreen kennel={kennel} />}</KennelLoader>;
}

/** What the cached directory holds about a kennel whose own document is not cached. */
function OfflineProfile({ kennelId }: { kennelId: string }) {
  const now = useNow();
  const directory = useDirectory();
  const entry = directory.data?.find(({ id }) => id === kennelId);
  if (!entry) return <FullProfile kennelId={kennelId} />;
  return (
    <Screen title="Kennel" footer={<FollowButton kennelId={kennelId} />}>
      <KennelSummary kennel={entry} lastRunAt={getLastRunTime(entry, now)} />
      <Banner
        icon="cloud-offline"
        title="No signal"
        message="The rest of this kennel loads when you're back online."
      />
      <UpcomingRuns
        runs={mapRemote(directory, () => listPostedRuns(entry, now))}
        renderRun={(run) => <DirectoryRunCard key={run.id} run={run} now={now} />}
      />
    </Screen>
  );
}

export function KennelProfile({ kennelId }: { kennelId: string }) {
  const isOffline = useKennel(kennelId).status === 'offline';
  return isOffline ? <OfflineProfile kennelId={kennelId} /> : <FullProfile kennelId={kennelId} />;
}
