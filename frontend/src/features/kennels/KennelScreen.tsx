import type { Kennel } from '@packhorn/domain/kennels/kennel';
import { RemoteView } from '@/components/ui/RemoteView';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { UserIdContext, useSession } from '@/platform/session';
import { KennelClubCard } from '../chat/KennelClubCard';
import { FollowButton } from '../memberships/FollowButton';
import { KennelOfficerCard } from '../officers/KennelOfficerCard';
import { RunCard } from '../runs/RunCard';
import { useUpcomingRuns } from '../runs/use-runs';
import { ChalkTalkCard } from '../symbols/ChalkTalkCard';

function UpcomingRuns({ kennel }: { kennel: Kennel }) {
  const runs = useUpcomingRuns([kennel.id], `kennel-runs-${kennel.id}`);
  return (
    <RemoteView remote={runs} subject="runs">
      {(list) => list.map((run) => <RunCard key={run.id} run={run} kennelName={kennel.name} />)}
    </RemoteView>
  );
}

export function KennelScreen({ kennel }: { kennel: Kennel }) {
  const userId = useSession((session) => session.userId);
  return (
    <Screen title="Kennel">
      <Text variant="tabTitle">{kennel.name}</Text>
      <Text color="textMuted">{kennel.city}</Text>
      <Text>{kennel.description}</Text>
      <FollowButton kennelId={kennel.id} />
      <ChalkTalkCard kennel={kennel} />
      {userId && (
        <UserIdContext value={userId}>
          <UpcomingRuns kennel={kennel} />
          <KennelClubCard kennel={kennel} />
          <KennelOfficerCard kennel={kennel} />
        </UserIdContext>
      )}
    </Screen>
  );
}
