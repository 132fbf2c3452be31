import { getEnvironment } from '../../dev/servers/environment';
import { startServers } from '../../dev/servers/start-servers';

export default function startBackendTestServers() {
  return startServers(getEnvironment('test'), { app: 'none', hasDemoData: false });
}
