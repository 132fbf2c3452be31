import { act, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { MapRendererContext } from '@/components/map/SceneMap';
import { getServices } from '@/platform/services';
import { buildKennel, buildRun } from '../../../dev/seed/builders';
import { layOutMaps, seedCache, setUpOfflineServices, TEST_USER_ID } from '../../testing/render-app';

const ROUTE_DIRECTORY = path.join(__dirname, '../../app');

const routeFiles = readdirSync(ROUTE_DIRECTORY, { recursive: true })
  .filter((file) => file.endsWith('.tsx'))
  .map((file) => `./${file}`);

// The equivalent of Metro's `require.context`.
const routeContext = Object.assign((file) => require(path.join(ROUTE_DIRECTORY, file)), {
  keys: () => routeFiles,
});

/** Each parameter takes its own name without "Id" as its value, so "[runId]" becomes "run". */
const toUrl = (file) =>
  file.replace(/^\.|\/\([\w-]+\)|(\/index)?\.tsx$/g, '').replace(/\[(\w+?)(?:Id)?\]/g, '$1') || '/';

setUpOfflineServices();

beforeAll(() => {
  seedCache('profile', {
    id: TEST_USER_ID,
    hashName: 'Just Ann',
    searchName: 'just ann',
    homeKennelId: 'kennel',
    createdAt: 0,
  });
  seedCache('memberships', [
    { id: 'membership', kennelId: 'kennel', userId: TEST_USER_ID, following: true, roles: ['admin'] },
  ]);
  seedCache('kennel-kennel', buildKennel({ id: 'kennel' }));
  seedCache(
    'run-run',
    buildRun({ id: 'run', kennelId: 'kennel', startAt: Date.now(), hareIds: [TEST_USER_ID] }),
  );
});

afterEach(() => jest.restoreAllMocks());

test.each(routeFiles.filter((file) => !file.endsWith('_layout.tsx')).map(toUrl))(
  '%s renders with the production services after a cold start offline',
  async (url) => {
    const consoleError = jest.spyOn(console, 'error');

    render(
      <MapRendererContext value={getServices().MapRenderer}>
        <ExpoRoot context={routeContext} location={url} />
      </MapRendererContext>,
    );
    await act(async () => {
      layOutMaps();
      await new Promise((resolve) => setTimeout(resolve, 50));
    });

    expect(consoleError).not.toHaveBeenCalled();
    expect(screen.getAllByRole(/button|tab/).length).toBeGreaterThan(0);
    expect(screen.queryAllByText("This link doesn't lead anywhere in Packhorn.")).toHaveLength(
      url === '/+not-found' ? 1 : 0,
    );
  },
);
