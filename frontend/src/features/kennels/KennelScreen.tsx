import { getLastRunTime, listPostedRuns } from '@packhorn/domain/directory/entry';
import type { Kennel } from '@packhorn/domain/kennels/kennel';
import { getKennelUrl } from '@packhorn/domain/kennels/links';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { LinkActions } from '@/components/ui/LinkActions';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/platform/clock';
import { mapRemote } from '@/platform/firebase/remote';
import { getServices } from '@/platform/services';
import { UserIdContext, useSession } from '@/platform/session';
import { KennelClubCard } from '../chat/KennelClubCard';
import { DirectoryRunCard } from '../explore/ResultCard';
import { useDirectory } from '../explore/use-directory';
import { FollowButton } from '../memberships/FollowButton';
import { KennelOfficerCard } from '../officers/KennelOfficerCard';
import { ReportSheet } from '../reports/ReportSheet';
import { RunCard } from '../runs/RunCard';
import { useUpcomingRuns } from '../runs/use-runs';
import { ChalkTalkCard } from '../symbols/ChalkTalkCard';
import { ClaimCard } from './ClaimCard';
import { PastRunsCard, UpcomingRuns } from './kennel-runs';
import { KennelContactCard } from './KennelContactCard';
import { KennelSummary } from './KennelSummary';
import { ListingAdminCard } from './ListingAdminCard';
import { usePastRuns } from './use-past-runs';

const RECENT_RUN_LIMIT = 12;

function ContactSections({ kennel }: { kennel: Kennel }) {
  return (
    <>
      <KennelContactCard kennel={kennel} />
      {!kennel.isClaimed && <ClaimCard kennelId={kennel.id} />}
    </>
  );
}

function SignedInSections({ kennel }: { kennel: Kennel }) {
  const upcomingRuns = useUpcomingRuns([kennel.id], `kennel-runs-${kennel.id}`);
  const pastRuns = usePastRuns(kennel.id, RECENT_RUN_LIMIT);
  return (
    <>
      <KennelSummary kennel={kennel} lastRunAt={pastRuns.data?.[0]?.startAt ?? null} />
      <KennelOfficerCard kennel={kennel} />
      <UpcomingRuns
        runs={upcomingRuns}
        renderRun={(run) => <RunCard key={run.id} run={run} kennelName={undefined} />}
      />
      <ListingAdminCard kennelId={kennel.id} />
      <ContactSections kennel={kennel} />
      <KennelClubCard kennel={kennel} />
      <PastRunsCard kennelId={kennel.id} runs={pastRuns} />
    </>
  );
}

/** Run documents need an account, so a visitor sees the runs that the public index lists. */
function VisitorSections({ kennel }: { kennel: Kennel }) {
  const now = useNow();
  const directory = useDirectory();
  const entry = directory.data?.find(({ id }) => id === kennel.id);
  return (
    <>
      <KennelSummary kennel={kennel} lastRunAt={entry ? getLastRunTime(entry, now) : null} />
      <UpcomingRuns
        runs={mapRemote(directory, () => (entry ? listPostedRuns(entry, now) : []))}
        renderRun={(run) => <DirectoryRunCard key={run.id} run={run} now={now} />}
      />
      <Text variant="caption">Sign in for exact starts, past runs and the kennel chat.</Text>
      <ContactSections kennel={kennel} />
    </>
  );
}

export function KennelScreen({ kennel }: { kennel: Kennel }) {
  const { userId, isRestored } = useSession();
  const [openSheet, setOpenSheet] = useState<'share' | 'report' | null>(null);
  const closeSheet = () => setOpenSheet(null);
  return (
    <Screen
      title="Kennel"
      action={
        <IconButton
          icon="share-social"
          label="Share kennel"
          color="actionText"
          onPress={() => setOpenSheet('share')}
        />
      }
      footer={<FollowButton kennelId={kennel.id} />}
    >
      {userId && (
        <UserIdContext value={userId}>
          <SignedInSections kennel={kennel} />
        </UserIdContext>
      )}
      {!userId && isRestored && <VisitorSections kennel={kennel} />}
      <ChalkTalkCard kennel={kennel} />
      <Button
        variant="link"
        label="Report a wrong listing"
        onPress={() => (userId ? setOpenSheet('report') : router.push('/sign-in'))}
      />
      {openSheet === 'share' && (
        <Sheet title={`Share ${kennel.name}`} onClose={closeSheet}>
          <LinkActions url={getKennelUrl(getServices().settings.publicUrl, kennel.id)} />
        </Sheet>
      )}
      {openSheet === 'report' && (
        <ReportSheet target={{ kind: 'listing', kennelId: kennel.id }} onClose={closeSheet} />
      )}
    </Screen>
  );
}
