import { getMembershipId } from '@packhorn/domain/kennels/membership';
import { doc, setDoc } from 'firebase/firestore';
import { z } from 'zod';
import type { OutboxLane } from '@/platform/outbox/outbox-lane';

const followSchema = z.object({ kennelId: z.string(), userId: z.string(), following: z.boolean() });

export const followLane: OutboxLane<z.infer<typeof followSchema>> = {
  name: 'follows',
  schema: followSchema,
  batchSize: 10,
  describe: ({ following }) => (following ? 'Following a kennel' : 'Unfollowing a kennel'),
  async send({ db }, follows) {
    await Promise.all(
      follows.map((follow) =>
        setDoc(doc(db, 'memberships', getMembershipId(follow.kennelId, follow.userId)), follow, {
          merge: true,
        }),
      ),
    );
  },
};
