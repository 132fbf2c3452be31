import { getEnvironment } from '../../dev/servers/environment';
import { startServers } from '../../dev/servers/start-servers';

export default function startBrowserTestServers() {
  return startServers(getEnvironment('test'), { app: 'exported', hasDemoData: true });
}
