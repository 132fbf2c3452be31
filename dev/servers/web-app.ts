import { once } from 'node:events';
import { createServer } from 'node:http';
import path from 'node:path';
import sirv from 'sirv';
import { type ManagedProcess, startProcess } from './child-process';
import { type Environment, ROOT_DIRECTORY } from './environment';

/** Runs the Expo CLI in `projectDirectory`, which is relative to the repository's root. */
export function startExpo(projectDirectory: string, args: string[], logFile: string): ManagedProcess {
  const command = path.join(ROOT_DIRECTORY, 'node_modules/.bin/expo');
  return startProcess(command, args, { cwd: path.join(ROOT_DIRECTORY, projectDirectory), logFile });
}

/** Metro, with reloading, for the browser and for development builds. */
export function startDevServer({ ports, workDirectory }: Environment): ManagedProcess {
  return startExpo(
    'dev',
    ['start', '--dev-client', '--port', String(ports.app)],
    path.join(workDirectory, 'app.log'),
  );
}

/** Requests the web bundle once, so that the first visit does not wait on a blank page for Metro. */
export async function compileWebBundle({ urls }: Environment): Promise<void> {
  const html = await (await fetch(urls.app)).text();
  const [, bundlePath] = /<script src="([^"]+)"/.exec(html) ?? [];
  await (await fetch(`${urls.app}${bundlePath}`)).arrayBuffer();
}

/** Exports the dev entry as an optimised web bundle and serves it. Resolves to the function that stops serving. */
export async function serveExportedApp({ host, ports, workDirectory }: Environment): Promise<() => void> {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'dev/dist', String(ports.app));
  await startExpo(
    'dev',
    ['export', '--platform', 'web', '--output-dir', outputDirectory],
    path.join(workDirectory, 'app.log'),
  ).waitForSuccess();
  const server = createServer(sirv(outputDirectory, { single: true, etag: true }));
  await once(server.listen(ports.app, host), 'listening');
  return () => server.close().closeAllConnections();
}
