import { accountFeature } from './account/feature';
import { chatFeature } from './chat/feature';
import { checkInFeature } from './check-in/feature';
import { directoryFeature } from './directory/feature';
import { historyFeature } from './history/feature';
import { lostFeature } from './lost/feature';
import { marksFeature } from './marks/feature';
import { packFeature } from './pack/feature';
import { photosFeature } from './photos/feature';
import { productsFeature } from './products/feature';
import { reportsFeature } from './reports/feature';
import { rolesFeature } from './roles/feature';
import { runsFeature } from './runs/feature';
import { shareFeature } from './share/feature';
import { signInFeature } from './sign-in/feature';
import { songsFeature } from './songs/feature';
import { symbolsFeature } from './symbols/feature';
import { trackingFeature } from './tracking/feature';
import { trailFeature } from './trail/feature';
import { writeUpsFeature } from './write-ups/feature';
import type { BackendFeature } from './platform/feature';

export const features: BackendFeature[] = [
  accountFeature,
  chatFeature,
  checkInFeature,
  directoryFeature,
  historyFeature,
  lostFeature,
  marksFeature,
  packFeature,
  photosFeature,
  productsFeature,
  reportsFeature,
  rolesFeature,
  runsFeature,
  shareFeature,
  signInFeature,
  songsFeature,
  symbolsFeature,
  trackingFeature,
  trailFeature,
  writeUpsFeature,
];
