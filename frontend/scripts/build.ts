import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { existsSync, mkdirSync, renameSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const appDirectory = path.join(__dirname, '..');
const pagesDirectory = path.join(appDirectory, 'pages');

/** Metro caches modules with their settings already inlined, so each set of settings gets a cache of its own. */
function createCacheDirectory(): string {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  const directory = path.join(tmpdir(), `packhorn-build-${hash('sha1', JSON.stringify(settings))}`);
  mkdirSync(directory, { recursive: true });
  return directory;
}

function exportProject(directory: string, options: string[]): void {
  const env = {
    ...process.env,
    TMPDIR: createCacheDirectory(),
    EXPO_NO_DOTENV: '1',
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
  };
  execFileSync('expo', ['export', '--source-maps', ...options], { cwd: directory, env, stdio: 'inherit' });
}

const settingsFile = path.join(appDirectory, '.env');
if (existsSync(settingsFile)) process.loadEnvFile(settingsFile);

// The native build compiles the bytecode; the Hermes compiler does not run on every host.
exportProject(appDirectory, ['--platform', 'all', '--no-bytecode']);
exportProject(pagesDirectory, ['--platform', 'web']);
renameSync(path.join(pagesDirectory, 'dist'), path.join(appDirectory, 'dist/hosting'));
