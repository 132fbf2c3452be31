import { ExpoRoot } from 'expo-router';
import { renderSignedIn } from './render-app';

/** Renders `element` as the only route of a real router, for a screen that uses navigation hooks. */
export function renderScreen(element) {
  const loadRoute = () => ({ default: () => element });
  const routeContext = Object.assign(loadRoute, { keys: () => ['./index.tsx'] });
  return renderSignedIn(<ExpoRoot context={routeContext} location="/" />);
}
