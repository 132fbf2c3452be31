import { ExpoRoot } from 'expo-router';
import { MapRendererContext } from '@/components/map/SceneMap';
import { getServices } from '@/platform/services';

const routes = require.context('../../app');

export function App() {
  return (
    <MapRendererContext value={getServices().MapRenderer}>
      <ExpoRoot context={routes} />
    </MapRendererContext>
  );
}
