import path from 'node:path';
import { type Addresses, getAddresses } from '../addresses';

export const ROOT_DIRECTORY = path.join(__dirname, '../..');

const DEFAULT_BASE_PORT = 8100;
/** Each purpose has its own ports, so tests and benchmarks can run while dev is up. */
const PORT_OFFSETS = { dev: 0, test: 20, bench: 40 };

/** Keeps the Firebase CLI, Expo and Google's auth library off the network. */
export const OFFLINE_VARIABLES = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

/** A problem with the developer's machine. Its message is printed without a stack trace. */
export class SetupError extends Error {}

export interface Environment extends Addresses {
  /** Generated configuration, bundles and logs. */
  workDirectory: string;
}

export function getEnvironment(purpose: keyof typeof PORT_OFFSETS): Environment {
  const basePort = Number(process.env.PACKHORN_PORT ?? DEFAULT_BASE_PORT);
  if (!Number.isInteger(basePort) || basePort < 1024 || basePort > 65_000) {
    throw new SetupError(
      `PACKHORN_PORT must be an integer from 1024 to 65000, not "${process.env.PACKHORN_PORT}".`,
    );
  }
  const host = (purpose === 'dev' && process.env.PACKHORN_HOST) || '127.0.0.1';
  const addresses = getAddresses(host, basePort + PORT_OFFSETS[purpose]);
  return { ...addresses, workDirectory: path.join(ROOT_DIRECTORY, '.run', String(addresses.ports.app)) };
}
