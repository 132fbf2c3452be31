import type { Attendance } from '@packhorn/domain/runs/attendance';
import { packMemberSchema } from '@packhorn/domain/tracking/pack-member';
import { profileSchema } from '@packhorn/domain/users/user';
import { readByIds } from '../officers/read-by-ids';
import { listUserIds } from './read-ledger';
import type { RunTransaction } from './run-transaction';
import { writeChanges } from './write-changes';

/** A self-marked attendance does not admit its user to the pack. */
function listCheckedInUserIds(attendances: Attendance[]): string[] {
  return listUserIds(attendances.filter(({ source }) => source === 'checkin'));
}

/** Reads what it needs and returns the function that stores the attendances and updates the pack list. */
export async function prepareAttendanceWrites(
  { db, transaction, run }: RunTransaction,
  before: Attendance[],
  after: Attendance[],
): Promise<() => void> {
  const packMembers = db.collection(`runs/${run.id}/packMembers`);
  const previousUserIds = listCheckedInUserIds(before);
  const currentUserIds = listCheckedInUserIds(after);
  const addedUserIds = currentUserIds.filter((userId) => !previousUserIds.includes(userId));
  const removedUserIds = previousUserIds.filter((userId) => !currentUserIds.includes(userId));
  const [addedProfiles, removedPackMembers] = await Promise.all([
    readByIds(db.collection('users'), addedUserIds, profileSchema, transaction),
    readByIds(packMembers, removedUserIds, packMemberSchema, transaction),
  ]);

  return () => {
    writeChanges(transaction, db.collection('attendance'), before, after);
    for (const { id, hashName } of addedProfiles) {
      transaction.set(packMembers.doc(id), { userId: id, hashName, isCheckedIn: true }, { merge: true });
    }
    for (const { id, hasTracked } of removedPackMembers) {
      if (hasTracked) transaction.update(packMembers.doc(id), { isCheckedIn: false });
      else transaction.delete(packMembers.doc(id));
    }
  };
}
