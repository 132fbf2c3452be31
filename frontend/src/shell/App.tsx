import { ExpoRoot } from 'expo-router';
import { memo } from 'react';
import { MapRendererContext } from '@/components/map/SceneMap';
import { getServices } from '@/platform/services';

const routes = require.context('../../app');

/** Memoised because `ExpoRoot` remounts every screen when it renders again. */
export const App = memo(function App() {
  return (
    <MapRendererContext value={getServices().MapRenderer}>
      <ExpoRoot context={routes} />
    </MapRendererContext>
  );
});
