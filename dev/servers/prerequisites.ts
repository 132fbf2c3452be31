import { createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import which from 'which';
import { type Environment, SetupError } from './environment';

const PORT_RELEASE_TIMEOUT_MS = 15_000;
const POLL_INTERVAL_MS = 100;

const REQUIRED_PROGRAMS = {
  java: 'Install Java 17 or later; the Firestore emulator needs it.',
  firebase: 'Install the Firebase CLI with "npm install -g firebase-tools@14".',
};

function isPortFree(host: string, port: number): Promise<boolean> {
  return new Promise((resolve) => {
    const server = createServer().once('error', () => resolve(false));
    server.listen(port, host, () => server.close(() => resolve(true)));
  });
}

/** A killed process keeps its ports until the system has freed its memory. */
export async function waitForPortRelease({ host, ports }: Environment): Promise<void> {
  const deadline = Date.now() + PORT_RELEASE_TIMEOUT_MS;
  for (const port of Object.values(ports)) {
    while (!(await isPortFree(host, port)) && Date.now() < deadline) await sleep(POLL_INTERVAL_MS);
  }
}

export async function checkPrerequisites({ host, ports }: Environment): Promise<void> {
  for (const [program, advice] of Object.entries(REQUIRED_PROGRAMS)) {
    if (!which.sync(program, { nothrow: true }))
      throw new SetupError(`"${program}" is not on PATH. ${advice}`);
  }
  for (const [name, port] of Object.entries(ports)) {
    if (!(await isPortFree(host, port))) {
      throw new SetupError(
        `Port ${port} (${name}) on ${host} is busy. Stop what uses it, or set PACKHORN_PORT to move all ports.`,
      );
    }
  }
}

/** Options for Playwright's `chromium.launch`. */
export function getChromiumOptions(): { executablePath: string; args: string[] } {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : ['chromium', 'chromium-browser', 'google-chrome'];
  const executablePath = candidates.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new SetupError('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return {
    executablePath,
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--disable-background-networking',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
  };
}
