import { readDocument, requireRun } from '@packhorn/backend/platform/documents';
import { deleteTrack } from '@packhorn/backend/tracking/delete-track';
import { HOUR_MS, MINUTE_MS, RUN_MAX_DURATION_MS, SECOND_MS } from '@packhorn/domain/constants';
import { type Run, runSchema } from '@packhorn/domain/runs/run';
import { isTrackingOpen } from '@packhorn/domain/runs/run-status';
import { setTimeout as sleep } from 'node:timers/promises';
import { trackPointLane } from '@/features/tracking/track-point-lane';
import type { FirebaseClient } from '@/platform/firebase/client';
import { DEMO_LIVE_RUN_ID, SIMULATED_HASHERS } from '../demo';
import { prepareMapData } from '../map/prepare-map-data';
import { createId } from '../seed/builders';
import { createFactory } from '../seed/factory';
import { addTrackers } from '../seed/trackers';
import { type AdminClient, connectAdmin, connectClient } from '../servers/clients';
import type { Environment } from '../servers/environment';
import { createSimulatedHasher } from './simulated-hasher';

const RESTART_AFTER_MS = RUN_MAX_DURATION_MS - HOUR_MS;
/** A new run starts in the past, so that the pack is already spread out. */
const INITIAL_RUN_AGE_MS = 10 * MINUTE_MS;

type ConnectedHasher = (typeof SIMULATED_HASHERS)[number] & { client: FirebaseClient };

/** Resolves when the run is about to time out, or when someone has ended, cancelled or deleted it. */
async function simulateRun(
  { db }: AdminClient,
  run: Run,
  hashers: ConnectedHasher[],
): Promise<'expiring' | 'closed'> {
  const route = prepareMapData();
  await addTrackers(db, run.id, hashers);
  const simulations = hashers.map(({ id, speedMps, client }, index) => ({
    client,
    advanceTo: createSimulatedHasher({ userId: id, speedMps, index, route, startAt: run.startAt }),
  }));

  while (Date.now() < run.startAt + RESTART_AFTER_MS) {
    const currentRun = await readDocument(db.doc(`runs/${run.id}`), runSchema);
    if (!currentRun || !isTrackingOpen(currentRun, Date.now())) return 'closed';
    const uploads = simulations.map(({ client, advanceTo }) =>
      trackPointLane
        .send(
          client,
          advanceTo(Date.now()).map((chunk) => ({ runId: run.id, chunk })),
        )
        .catch(console.error),
    );
    await Promise.all([...uploads, sleep(SECOND_MS)]);
  }
  return 'expiring';
}

/** An expiring run restarts under its id and keeps its trail. A closed one stays closed and gets a successor. */
async function simulateRuns(admin: AdminClient, firstRun: Run, hashers: ConnectedHasher[]): Promise<never> {
  let run = firstRun;
  for (;;) {
    if ((await simulateRun(admin, run, hashers)) === 'expiring') {
      for (const { id } of hashers) await deleteTrack(admin.db, run.id, id);
      run = await requireRun(admin.db, run.id);
    } else {
      run = { ...firstRun, id: createId('demo-live-'), number: null, title: `${firstRun.title}, Again` };
    }
    run = await createFactory(admin).createRun({ ...run, startAt: Date.now() - INITIAL_RUN_AGE_MS });
  }
}

/** Keeps the demo's hashers running round the trail, through the real rules, until the process ends. */
export async function startSimulatedPack(environment: Environment): Promise<void> {
  const admin = connectAdmin(environment);
  const run = await requireRun(admin.db, DEMO_LIVE_RUN_ID);
  const hashers = await Promise.all(
    SIMULATED_HASHERS.map(async (hasher) => ({
      ...hasher,
      client: await connectClient(environment, hasher.id),
    })),
  );
  simulateRuns(admin, run, hashers).catch(console.error);
}
