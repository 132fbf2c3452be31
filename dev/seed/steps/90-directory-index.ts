import { rebuildIndex } from '@packhorn/backend/directory/directory-index';
import type { SeedContext } from '../seed-demo';

export const runSeedStep = ({ db }: SeedContext): Promise<void> => rebuildIndex(db);
