import path from 'node:path';
import { getEnvironment, ROOT_DIRECTORY } from '../servers/environment';
import { startServers } from '../servers/start-servers';
import { startSimulatedPack } from '../simulation/simulated-pack';
import { runCommand } from './run-command';

runCommand(async () => {
  const environment = getEnvironment('dev');
  console.log('Starting Packhorn. The first start compiles the app and takes a few minutes.');
  await startServers(environment, { app: 'reloading', hasDemoData: true });
  await startSimulatedPack(environment);
  console.log(`
Packhorn is running. Open the dev panel at the top of the page to sign in.

  App    ${environment.urls.app}
  Inbox  ${environment.urls.inbox}
  Logs   ${path.relative(ROOT_DIRECTORY, environment.workDirectory)}

Ctrl-C stops everything.`);
  await new Promise(() => {});
});
