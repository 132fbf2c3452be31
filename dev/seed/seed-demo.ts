import type { Position } from '@packhorn/domain/geo/position';
import path from 'node:path';
import { prepareMapData } from '../map/prepare-map-data';
import { listModuleNames, loadModule } from '../modules';
import { type AdminClient, connectAdmin } from '../servers/clients';
import type { Environment } from '../servers/environment';
import { setTriggersEnabled } from '../servers/triggers';
import { createFactory, type Factory } from './factory';

const STEP_DIRECTORY = path.join(__dirname, 'steps');

export interface SeedContext extends AdminClient {
  factory: Factory;
  /** The demo trail, a closed loop. */
  route: Position[];
  now: number;
}

/** Runs each file of `steps/` in name order. Triggers are off meanwhile, so a step also writes what they would derive. */
export async function seedDemo(environment: Environment): Promise<void> {
  const admin = connectAdmin(environment);
  const context: SeedContext = {
    ...admin,
    factory: createFactory(admin),
    route: prepareMapData(),
    now: Date.now(),
  };

  await setTriggersEnabled(environment, false);
  for (const name of listModuleNames(STEP_DIRECTORY)) {
    await loadModule<{ runSeedStep(context: SeedContext): Promise<void> }>(STEP_DIRECTORY, name).runSeedStep(
      context,
    );
  }
  await setTriggersEnabled(environment, true);
}
