import { listSearchPrefixes } from '@packhorn/domain/chat/hasher-search';
import { normalizeSearchText } from '@packhorn/domain/text/search-text';
import type { ProfileFormValues, UserSettings } from '@packhorn/domain/users/user';
import { doc, updateDoc, writeBatch } from 'firebase/firestore';
import { getNow } from '@/platform/clock';
import { requireOnline } from '@/platform/network/connection';
import { getServices } from '@/platform/services';
import { useSession } from '@/platform/session';

function toProfileFields(values: ProfileFormValues) {
  return {
    ...values,
    searchName: normalizeSearchText(values.hashName),
    searchPrefixes: listSearchPrefixes(values.hashName),
  };
}

export async function createProfile(userId: string, values: ProfileFormValues): Promise<void> {
  requireOnline();
  const { db } = getServices().firebase;
  const settings: Omit<UserSettings, 'id'> = {
    authSubject: userId,
    email: useSession.getState().email,
    distanceUnit: 'km',
    blockedUserIds: [],
  };
  await writeBatch(db)
    .set(doc(db, 'users', userId), { ...toProfileFields(values), createdAt: getNow() })
    .set(doc(db, 'userSettings', userId), settings)
    .commit();
}

export async function updateProfile(userId: string, values: ProfileFormValues): Promise<void> {
  requireOnline();
  await updateDoc(doc(getServices().firebase.db, 'users', userId), toProfileFields(values));
}
