import { SECOND_MS } from '@packhorn/domain/constants';
import { createRecorder, recordFix } from '@packhorn/domain/tracking/recorder';
import type { TrackChunk } from '@packhorn/domain/tracking/track-chunk';
import { requireRun } from '@packhorn/backend/platform/documents';
import { trackPointLane } from '@/features/tracking/track-point-lane';
import { DEMO_LIVE_RUN_ID, SIMULATED_HASHERS } from '../demo';
import { prepareMapData } from '../map/prepare-map-data';
import { getRoutePosition } from '../route';
import { createId } from '../seed/builders';
import { connectAdmin, connectClient, disconnectClient } from '../servers/clients';
import type { Environment } from '../servers/environment';

/** Runs the demo's hashers round the trail, writing through the real rules. Resolves to the function that stops them. */
export async function startSimulatedPack(environment: Environment): Promise<() => Promise<void>> {
  const route = prepareMapData();
  const run = await requireRun(connectAdmin(environment).db, DEMO_LIVE_RUN_ID);
  const stopFunctions = await Promise.all(
    SIMULATED_HASHERS.map(async ({ id, speedMps }) => {
      const client = await connectClient(environment, id);
      let recorder = createRecorder(id, createId('launch'));
      let time = run.startAt;

      async function catchUp(): Promise<void> {
        const chunks = new Map<string, TrackChunk>();
        for (; time <= Date.now(); time += SECOND_MS) {
          const position = getRoutePosition(route, (speedMps * (time - run.startAt)) / SECOND_MS);
          const result = recordFix(recorder, { ...position, t: time, accuracy: 5 }, time);
          recorder = result.recorder;
          if (result.chunk) chunks.set(result.chunk.id, result.chunk);
        }
        if (chunks.size > 0)
          await trackPointLane.send(
            client,
            [...chunks.values()].map((chunk) => ({ runId: run.id, chunk })),
          );
      }

      await catchUp();
      const timer = setInterval(() => catchUp().catch(console.error), SECOND_MS);
      return () => {
        clearInterval(timer);
        return disconnectClient(client);
      };
    }),
  );
  return async () => void (await Promise.all(stopFunctions.map((stop) => stop())));
}
