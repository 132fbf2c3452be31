import { UNKNOWN_HASH_NAME } from '@packhorn/domain/users/user';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { PersonRow } from '../people/PersonRow';
import { useProfiles } from '../people/use-profiles';
import { BlockButton } from './BlockButton';
import { useBlockedUserIds } from './user-settings';

export function BlockedUsersScreen() {
  const blockedUserIds = useBlockedUserIds();
  const profiles = useProfiles(blockedUserIds);
  const people = blockedUserIds.map((userId) => ({
    userId,
    hashName: profiles.get(userId)?.hashName ?? UNKNOWN_HASH_NAME,
  }));
  return (
    <Screen title="Blocked people">
      {people.length === 0 && (
        <EmptyState
          icon="ban"
          title="Nobody is blocked"
          message="To block someone, tap one of their messages."
        />
      )}
      {people.map((person) => (
        <PersonRow key={person.userId} {...person} trailing={<BlockButton variant="link" {...person} />} />
      ))}
    </Screen>
  );
}
