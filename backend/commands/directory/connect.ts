import { UserError } from '@packhorn/domain/user-error';
import { initializeApp } from 'firebase-admin/app';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

/** Firebase reserves this prefix for projects that exist only in the emulators. */
const EMULATOR_PROJECT_PREFIX = 'demo-';

/** Uses Application Default Credentials, unless `emulatorAddress` is given. */
export function connectToFirestore(
  projectId: string | undefined,
  emulatorAddress: string | undefined,
): Firestore {
  if (!projectId)
    throw new UserError('Name the project with --project ID. For an emulator, add --emulator HOST:PORT.');
  if (emulatorAddress) {
    Object.assign(process.env, {
      FIRESTORE_EMULATOR_HOST: emulatorAddress,
      METADATA_SERVER_DETECTION: 'none',
    });
  } else if (projectId.startsWith(EMULATOR_PROJECT_PREFIX)) {
    throw new UserError(`Project "${projectId}" exists only in an emulator. Add --emulator HOST:PORT.`);
  }
  console.error(`Project ${projectId}${emulatorAddress ? `, emulated at ${emulatorAddress}` : ''}`);
  return getFirestore(initializeApp({ projectId }));
}
