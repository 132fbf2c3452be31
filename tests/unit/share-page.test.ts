import { build } from 'esbuild';
import { expect, test } from 'vitest';

const LARGE_PACKAGE_PATTERN = /^(zod|firebase|expo-router|@sentry|react-native-reanimated)/;

test('the share page imports none of the large packages', async () => {
  const { metafile } = await build({
    entryPoints: ['frontend/pages/index.tsx'],
    tsconfig: 'frontend/pages/tsconfig.json',
    alias: { '@packhorn/domain': './domain/src' },
    resolveExtensions: ['.web.tsx', '.web.ts', '.tsx', '.ts'],
    external: ['./ProductionTvPage'],
    packages: 'external',
    format: 'esm',
    bundle: true,
    metafile: true,
    write: false,
  });
  const packageNames = Object.values(metafile.outputs).flatMap(({ imports }) =>
    imports.map(({ path }) => path),
  );
  expect(packageNames).toContain('react');
  expect(packageNames.filter((name) => LARGE_PACKAGE_PATTERN.test(name))).toEqual([]);
});
