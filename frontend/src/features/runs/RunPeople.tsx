import type { Run } from '@packhorn/domain/runs/run';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { RemoteView } from '@/components/ui/RemoteView';
import { Text } from '@/components/ui/Text';
import { PersonRow } from '../people/PersonRow';
import { useProfiles } from '../people/use-profiles';
import { useGoingUserIds } from './use-rsvps';

const COLLAPSED_ROW_COUNT = 6;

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

export function RunPeople({ run }: { run: Run }) {
  const going = useGoingUserIds(run.id);
  return (
    <>
      <Card title="Hares" icon="paw">
        <PeopleList userIds={run.hareIds} emptyText="No hare yet." />
      </Card>
      <Card title={going.data ? `${going.data.length} going` : 'Going'} icon="people" testID="attendees">
        <RemoteView remote={going} subject="who's going">
          {(userIds) => <PeopleList userIds={userIds} emptyText="Nobody has said they're going." />}
        </RemoteView>
      </Card>
    </>
  );
}
