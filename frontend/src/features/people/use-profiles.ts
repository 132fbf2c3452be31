import type { DistanceUnit } from '@packhorn/domain/text/distance';
import { profileSchema, userSettingsSchema } from '@packhorn/domain/users/user';
import { createDocumentLookup } from '@/platform/firebase/document-lookup';
import { useDocument } from '@/platform/firebase/use-live-data';
import { useSession } from '@/platform/session';

export const useProfiles = createDocumentLookup('users', profileSchema);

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
