import type { Run } from '@packhorn/domain/runs/run';
import { isUpcoming } from '@packhorn/domain/runs/run-status';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RemoteView } from '@/components/ui/RemoteView';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/platform/clock';
import { PersonRow } from '../people/PersonRow';
import { useProfiles } from '../people/use-profiles';
import { RunTrailRows } from '../trail/RunTrailRows';
import { RunControlRow } from './RunControlRow';
import { useGoingUserIds } from './use-rsvps';

const COLLAPSED_ROW_COUNT = 6;
const UPCOMING_TEXTS = { title: 'going', emptyText: "Nobody has said they're going." };
const PAST_TEXTS = { title: 'signed up', emptyText: 'Nobody sent an RSVP.' };

function PeopleList({ userIds, emptyText }: { userIds: string[]; emptyText: string }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleIds = isExpanded ? userIds : userIds.slice(0, COLLAPSED_ROW_COUNT);
  const profiles = useProfiles(visibleIds);
  return (
    <>
      {userIds.length === 0 && <Text color="textMuted">{emptyText}</Text>}
      {visibleIds.map((userId) => (
        <PersonRow key={userId} userId={userId} hashName={profiles.get(userId)?.hashName} />
      ))}
      {visibleIds.length < userIds.length && (
        <Button variant="link" label={`Show all ${userIds.length}`} onPress={() => setIsExpanded(true)} />
      )}
    </>
  );
}

export function HaresCard({ run }: { run: Run }) {
  return (
    <Card title="Hares and trail" icon="paw">
      <PeopleList userIds={run.hareIds} emptyText="No hare yet." />
      <RunTrailRows run={run} />
      <RunControlRow run={run} />
    </Card>
  );
}

export function AttendeesCard({ run }: { run: Run }) {
  const going = useGoingUserIds(run.id);
  const { title, emptyText } = isUpcoming(run, useNow()) ? UPCOMING_TEXTS : PAST_TEXTS;
  return (
    <Card title={going.data ? `${going.data.length} ${title}` : title} icon="people" testID="attendees">
      <RemoteView remote={going} subject="who's going">
        {(userIds) => <PeopleList userIds={userIds} emptyText={emptyText} />}
      </RemoteView>
    </Card>
  );
}
