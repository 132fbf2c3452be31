import { build } from 'esbuild';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import manifest from '../package.json';
import { buildIndexes, buildRules } from './firestore-config';

/** Writes a deployable Functions package, with the Firestore rules and indexes, to `outputDirectory`. */
export async function bundleBackend(entryFile: string, outputDirectory: string): Promise<void> {
  const dependencies = Object.entries(manifest.dependencies).filter(
    ([name]) => !name.startsWith('@packhorn/'),
  );
  await build({
    entryPoints: [entryFile],
    outfile: path.join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    sourcemap: true,
    external: dependencies.map(([name]) => name),
  });

  const writeOutput = (name: string, text: string) => writeFileSync(path.join(outputDirectory, name), text);
  const deployedManifest = {
    name: 'packhorn-functions',
    private: true,
    main: 'index.js',
    engines: { node: '22' },
    dependencies: Object.fromEntries(dependencies),
  };
  writeOutput('package.json', JSON.stringify(deployedManifest, null, 2));
  writeOutput('firestore.rules', buildRules());
  writeOutput('firestore.indexes.json', JSON.stringify(buildIndexes(), null, 2));
}
