import type { DistanceUnit } from '@packhorn/domain/text/distance';
import { type Profile, profileSchema, userSettingsSchema } from '@packhorn/domain/users/user';
import { useMemo } from 'react';
import { createDocumentLookup } from '@/platform/firebase/document-lookup';
import { useDocument } from '@/platform/firebase/use-live-data';
import { useSession } from '@/platform/session';

const useProfileLookup = createDocumentLookup('users', profileSchema);

/** The user's own profile is live, so an edit shows in every list at once. */
export function useProfiles(userIds: readonly string[]): ReadonlyMap<string, Profile> {
  const profiles = useProfileLookup(userIds);
  const ownProfile = useOwnProfile().data;
  return useMemo(
    () => (ownProfile ? new Map(profiles).set(ownProfile.id, ownProfile) : profiles),
    [profiles, ownProfile],
  );
}

export function useOwnProfile() {
  const userId = useSession((session) => session.userId);
  return useDocument(userId ? { path: `users/${userId}`, schema: profileSchema } : null, {
    cacheKey: 'profile',
  });
}

export function useUserSettings() {
  const userId = useSession((session) => session.userId);
  return useDocument(userId ? { path: `userSettings/${userId}`, schema: userSettingsSchema } : null, {
    cacheKey: 'settings',
  });
}

export function useDistanceUnit(): DistanceUnit {
  return useUserSettings().data?.distanceUnit ?? 'km';
}
