import type { Firestore } from 'firebase-admin/firestore';
import { repeatUntilUnchanged } from './converge';

export function updateFollowerCount(db: Firestore, kennelId: string): Promise<void> {
  return repeatUntilUnchanged(async () => {
    const kennel = await db.doc(`kennels/${kennelId}`).get();
    if (!kennel.exists) return 'unchanged';
    const followers = await db
      .collection('memberships')
      .where('kennelId', '==', kennelId)
      .where('following', '==', true)
      .count()
      .get();
    const followerCount = followers.data().count;
    if (kennel.get('followerCount') === followerCount) return 'unchanged';
    await kennel.ref.update({ followerCount }, { lastUpdateTime: kennel.updateTime });
    return 'changed';
  });
}
