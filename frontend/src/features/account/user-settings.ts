import type { DistanceUnit } from '@packhorn/domain/text/distance';
import { arrayRemove, arrayUnion, doc, type UpdateData, updateDoc } from 'firebase/firestore';
import type { UserSettings } from '@packhorn/domain/users/user';
import { requireOnline } from '@/platform/network/connection';
import { getServices } from '@/platform/services';
import { useUserSettings } from '../people/use-profiles';

async function updateSettings(userId: string, changes: UpdateData<UserSettings>): Promise<void> {
  requireOnline();
  await updateDoc(doc(getServices().firebase.db, 'userSettings', userId), changes);
}

export function saveDistanceUnit(userId: string, distanceUnit: DistanceUnit): Promise<void> {
  return updateSettings(userId, { distanceUnit });
}

export function blockUser(userId: string, otherUserId: string): Promise<void> {
  return updateSettings(userId, { blockedUserIds: arrayUnion(otherUserId) });
}

export function unblockUser(userId: string, otherUserId: string): Promise<void> {
  return updateSettings(userId, { blockedUserIds: arrayRemove(otherUserId) });
}

export function useBlockedUserIds(): string[] {
  return useUserSettings().data?.blockedUserIds ?? [];
}
