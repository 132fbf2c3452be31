import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { prepareMapData } from '../map/prepare-map-data';
import { seedDemo } from '../seed/seed-demo';
import { forwardAuthMail } from './auth-mail';
import { startProcess } from './child-process';
import { startEmulators, waitForEmulators } from './emulators';
import { type Environment, ROOT_DIRECTORY } from './environment';
import { exportHostedPages } from './hosted-pages';
import { startNotificationRelay } from './notification-relay';
import { checkPrerequisites, waitForPortRelease } from './prerequisites';
import { compileWebBundle, serveExportedApp, startDevServer } from './web-app';

export interface ServerOptions {
  /** `reloading` is Metro, `exported` is an optimised bundle, and `none` is the backend alone. */
  app: 'reloading' | 'exported' | 'none';
  hasDemoData: boolean;
}

type StopFunction = () => unknown;

async function startBackend(
  environment: Environment,
  options: ServerOptions,
  stopFunctions: StopFunction[],
): Promise<void> {
  const { host, ports, workDirectory } = environment;
  const emulators = await startEmulators(environment);
  const inbox = startProcess(
    path.join(ROOT_DIRECTORY, 'node_modules/.bin/maildev'),
    ['--smtp', String(ports.smtp), '--web', String(ports.inbox), '--ip', host, '--web-ip', host],
    { cwd: workDirectory, logFile: path.join(workDirectory, 'inbox.log') },
  );
  stopFunctions.push(emulators.stop, inbox.stop);
  stopFunctions.push(await startNotificationRelay(environment));
  await Promise.all([waitForEmulators(environment, emulators), inbox.waitForOutput(String(ports.inbox))]);
  stopFunctions.push(forwardAuthMail(environment));
  if (options.hasDemoData) await seedDemo(environment);
}

async function startApp(
  environment: Environment,
  options: ServerOptions,
  stopFunctions: StopFunction[],
): Promise<void> {
  if (options.app === 'none') return;
  prepareMapData();
  await exportHostedPages(environment);
  if (options.app === 'exported') {
    stopFunctions.push(await serveExportedApp(environment));
    return;
  }
  const devServer = startDevServer(environment);
  stopFunctions.push(devServer.stop);
  await devServer.waitForOutput('Waiting on');
  await compileWebBundle(environment);
}

/** Starts the emulators, the mail inbox, the local push service and the app. Resolves to the function that stops them. */
export async function startServers(
  environment: Environment,
  options: ServerOptions,
): Promise<() => Promise<void>> {
  await checkPrerequisites(environment);
  mkdirSync(environment.workDirectory, { recursive: true });

  const stopFunctions: StopFunction[] = [];

  async function stopServers(): Promise<void> {
    await Promise.all(stopFunctions.map((stop) => stop()));
    await waitForPortRelease(environment);
  }

  const results = await Promise.allSettled([
    startBackend(environment, options, stopFunctions),
    startApp(environment, options, stopFunctions),
  ]);
  const failure = results.find((result) => result.status === 'rejected');
  if (failure) {
    await stopServers();
    throw failure.reason;
  }
  return stopServers;
}
