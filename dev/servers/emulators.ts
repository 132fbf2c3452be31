import { bundleBackend } from '@packhorn/backend/scripts/bundle';
import { mkdirSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import productionConfig from '../../firebase.json';
import { PROJECT_ID } from '../addresses';
import { type ManagedProcess, startProcess } from './child-process';
import { type Environment, ROOT_DIRECTORY } from './environment';

/** The emulator starts a process for each concurrent invocation. */
const MAX_PARALLEL_INVOCATIONS = 6;

function createFirebaseConfig({ host, ports }: Environment) {
  const emulatorNames = ['auth', 'functions', 'hosting', 'hub', 'logging', 'eventarc', 'tasks'] as const;
  return {
    functions: { source: 'functions' },
    firestore: { rules: 'functions/firestore.rules' },
    hosting: { ...productionConfig.hosting, public: 'hosting' },
    emulators: {
      ...Object.fromEntries(emulatorNames.map((name) => [name, { host, port: ports[name] }])),
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      ui: { enabled: false },
      // Each rules test file uses a project of its own.
      singleProjectMode: false,
    },
  };
}

export async function startEmulators(environment: Environment): Promise<ManagedProcess> {
  const { workDirectory, host, ports } = environment;
  // The CLI finds its hub through a file in the temporary directory, so each instance needs its own.
  const temporaryDirectory = path.join(tmpdir(), `packhorn-${ports.app}`);
  const configDirectory = path.join(workDirectory, 'configstore');
  for (const directory of [temporaryDirectory, configDirectory, path.join(workDirectory, 'hosting')])
    mkdirSync(directory, { recursive: true });

  await bundleBackend(
    path.join(ROOT_DIRECTORY, 'dev/functions/index.ts'),
    path.join(workDirectory, 'functions'),
  );
  writeFileSync(path.join(workDirectory, 'firebase.json'), JSON.stringify(createFirebaseConfig(environment)));
  // A recently fetched message of the day keeps the CLI from requesting one.
  writeFileSync(
    path.join(configDirectory, 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );

  return startProcess(
    'firebase',
    ['emulators:start', '--only', 'auth,firestore,functions,hosting', '--project', PROJECT_ID],
    {
      cwd: workDirectory,
      logFile: path.join(workDirectory, 'emulators.log'),
      variables: {
        PACKHORN_HOST: host,
        PACKHORN_PORT: String(ports.app),
        TMPDIR: temporaryDirectory,
        XDG_CONFIG_HOME: workDirectory,
        FUNCTIONS_EMULATOR_PARALLEL: String(MAX_PARALLEL_INVOCATIONS),
        FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      },
    },
  );
}

export async function waitForEmulators({ urls }: Environment, emulators: ManagedProcess): Promise<void> {
  await emulators.waitForOutput('All emulators ready');
  // The CLI detaches the Firestore emulator, and its own shutdown waits a minute for running Functions.
  const response = await fetch(`${urls.hub}/emulators`);
  const { firestore } = (await response.json()) as { firestore: { pid: number } };
  emulators.adoptProcess(firestore.pid);
}
