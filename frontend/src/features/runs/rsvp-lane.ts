import { type Rsvp, rsvpSchema } from '@packhorn/domain/runs/rsvp';
import { doc, setDoc } from 'firebase/firestore';
import type { OutboxLane } from '@/platform/outbox/outbox-lane';

export const rsvpLane: OutboxLane<Rsvp> = {
  name: 'rsvps',
  schema: rsvpSchema,
  batchSize: 10,
  describe: ({ state }) => `Your RSVP: ${state === 'going' ? 'going' : 'not going'}`,
  async send({ db }, rsvps) {
    await Promise.all(rsvps.map(({ id, ...fields }) => setDoc(doc(db, 'rsvps', id), fields)));
  },
};
