import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const projectDirectory = path.join(__dirname, '..');

/** Metro caches modules with their settings already inlined, so each set of settings gets a cache of its own. */
function createCacheDirectory(): string {
  const variables = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const environmentFiles = readdirSync(projectDirectory)
    .filter((name) => name.startsWith('.env'))
    .map((name) => readFileSync(path.join(projectDirectory, name), 'utf8'));
  const directory = path.join(
    tmpdir(),
    `packhorn-build-${hash('sha1', JSON.stringify([variables, environmentFiles]))}`,
  );
  mkdirSync(directory, { recursive: true });
  return directory;
}

const env = { ...process.env, TMPDIR: createCacheDirectory(), EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

function exportProject(directory: string, options: string[]): void {
  execFileSync('expo', ['export', '--source-maps', ...options], { cwd: directory, env, stdio: 'inherit' });
}

// The native build compiles the bytecode; the Hermes compiler does not run on every host.
exportProject(projectDirectory, ['--platform', 'all', '--no-bytecode']);
