import { MINUTE_MS } from '@packhorn/domain/constants';
import { markSchema } from '@packhorn/domain/marks/mark';
import { REVEAL_MODES, setRevealModeEndpoint } from '@packhorn/domain/trail/reveal';
import { deleteTrailLineEndpoint, trailLineSchema } from '@packhorn/domain/trail/trail-line';
import { deleteDoc, doc, type Firestore, getDocFromServer, setDoc } from 'firebase/firestore';
import { z } from 'zod';
import { OfflineError } from '@/platform/errors';
import { callEndpoint, type FirebaseClient } from '@/platform/firebase/client';
import type { OutboxLane } from '@/platform/outbox/outbox-lane';

const PACK_ENTRY_TIMEOUT_MS = 2 * MINUTE_MS;
/** These would publish a hare's position before the server knows that the trail is hidden. */
const POSITION_LANE_NAMES = ['points', 'photos'];

const runChangeSchema = z.object({ runId: z.string() });
const changeSchema = z.discriminatedUnion('kind', [
  runChangeSchema.extend({
    kind: z.literal('saveMark'),
    mark: markSchema,
    /** A visitor joins the pack only once their first track points have arrived. */
    awaitsPackEntry: z.boolean().optional(),
  }),
  runChangeSchema.extend({ kind: z.literal('deleteMark'), markId: z.string() }),
  runChangeSchema.extend({ kind: z.literal('saveLine'), line: trailLineSchema }),
  runChangeSchema.extend({ kind: z.literal('deleteLine'), lineId: z.string() }),
  runChangeSchema.extend({ kind: z.literal('setRevealMode'), revealMode: z.enum(REVEAL_MODES) }),
]);
export type TrailChange = z.infer<typeof changeSchema>;

const DESCRIPTIONS: Record<TrailChange['kind'], string> = {
  saveMark: 'A trail mark',
  deleteMark: 'Deleting a trail mark',
  saveLine: 'A line of the official trail',
  deleteLine: 'Deleting a line of the official trail',
  setRevealMode: 'Your choice of when the pack sees the trail',
};

const packEntryDeadlinesByPath = new Map<string, number>();

/** Throws a retryable error while the user is not listed in the pack, until the timeout lets the rules decide. */
async function requirePackEntry(db: Firestore, runId: string, userId: string): Promise<void> {
  const path = `runs/${runId}/packMembers/${userId}`;
  if ((await getDocFromServer(doc(db, path))).exists()) return;
  const deadline = packEntryDeadlinesByPath.get(path) ?? Date.now() + PACK_ENTRY_TIMEOUT_MS;
  packEntryDeadlinesByPath.set(path, deadline);
  if (Date.now() < deadline) throw new OfflineError(`${path} does not exist yet.`);
}

async function sendChange(client: FirebaseClient, change: TrailChange): Promise<unknown> {
  const { db } = client;
  const { runId } = change;
  switch (change.kind) {
    case 'saveMark': {
      if (change.awaitsPackEntry) await requirePackEntry(db, runId, change.mark.userId);
      // `uncoveredAt` belongs to the server; merging leaves it as it is.
      const { id, uncoveredAt, ...fields } = change.mark;
      return setDoc(doc(db, `runs/${runId}/marks/${id}`), fields, { merge: true });
    }
    case 'deleteMark':
      return deleteDoc(doc(db, `runs/${runId}/marks/${change.markId}`));
    case 'saveLine': {
      const { id, ...fields } = change.line;
      return setDoc(doc(db, `runs/${runId}/trailLines/${id}`), fields);
    }
    case 'deleteLine':
      return callEndpoint(client, deleteTrailLineEndpoint, { runId, lineId: change.lineId });
    case 'setRevealMode':
      return callEndpoint(client, setRevealModeEndpoint, { runId, revealMode: change.revealMode });
  }
}

/** A change supersedes an unsent change to the same thing. */
export function getChangeKey(change: TrailChange): string {
  switch (change.kind) {
    case 'saveMark':
      return change.mark.id;
    case 'deleteMark':
      return change.markId;
    case 'saveLine':
      return change.line.id;
    case 'deleteLine':
      return change.lineId;
    case 'setRevealMode':
      return `reveal-${change.runId}`;
  }
}

/**
 * Marks, lines and the reveal mode share one lane and one batch. The mode is sent first, so a trail that was
 * hidden while offline is hidden before any of it is uploaded.
 */
export const markLane: OutboxLane<TrailChange> = {
  name: 'marks',
  schema: changeSchema,
  batchSize: Infinity,
  describe: (change) => DESCRIPTIONS[change.kind],
  listBlockedLanes: (change) =>
    change.kind === 'setRevealMode' && change.revealMode !== 'now' ? POSITION_LANE_NAMES : [],
  async send(client, changes) {
    const sendAll = (batch: TrailChange[]) => Promise.all(batch.map((change) => sendChange(client, change)));
    await sendAll(changes.filter(({ kind }) => kind === 'setRevealMode'));
    await sendAll(changes.filter(({ kind }) => kind !== 'setRevealMode'));
  },
};
