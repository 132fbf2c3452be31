import { inMemoryPersistence } from 'firebase/auth';
import { TvPage } from '@/features/tv/TvPage';
import { getAddresses } from '../addresses';
import { createEmulatorClient } from '../emulator-client';

// The Hosting emulator serves this page, so the other ports follow from its port.
const { hostname, port } = window.location;
const hostingPortOffset = getAddresses(hostname, 0).ports.hosting;
const firebase = createEmulatorClient(
  getAddresses(hostname, Number(port) - hostingPortOffset),
  inMemoryPersistence,
);

export default function DevTvPage({ token }: { token: string }) {
  return <TvPage token={token} firebase={firebase} />;
}
