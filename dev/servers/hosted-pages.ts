import { createHash } from 'node:crypto';
import { cpSync, existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { MAP_DIRECTORY } from '../map/prepare-map-data';
import { type Environment, ROOT_DIRECTORY } from './environment';
import { startExpo } from './web-app';

const PROJECT_DIRECTORY = 'dev/pages';
const CONFIGURATION_FILES = ['package-lock.json', `${PROJECT_DIRECTORY}/app.json`];

const readIfExists = (file: string) => (existsSync(file) ? readFileSync(file, 'utf8') : '');

/** The repository's own modules in an export, according to its source maps. */
function listBundledFiles(exportDirectory: string): string[] {
  return readdirSync(exportDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.js.map'))
    .flatMap((file): string[] => JSON.parse(readFileSync(path.join(exportDirectory, file), 'utf8')).sources)
    .filter((source) => source.startsWith('/') && !source.includes('node_modules'));
}

function hashInputs(exportDirectory: string): string {
  const hash = createHash('sha256');
  const publicVariables = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  hash.update(JSON.stringify(publicVariables));
  for (const file of [...CONFIGURATION_FILES, ...listBundledFiles(exportDirectory)]) {
    hash.update(readIfExists(path.join(ROOT_DIRECTORY, file)));
  }
  return hash.digest('hex');
}

/** Puts the dev share and TV pages where the Hosting emulator serves them. An up-to-date export is reused. */
export async function exportHostedPages({ ports, workDirectory }: Environment): Promise<void> {
  const exportDirectory = path.join(ROOT_DIRECTORY, PROJECT_DIRECTORY, 'dist', String(ports.app));
  const hashFile = path.join(exportDirectory, 'inputs.sha256');
  const isUpToDate = existsSync(hashFile) && readIfExists(hashFile) === hashInputs(exportDirectory);
  if (!isUpToDate) {
    await startExpo(
      PROJECT_DIRECTORY,
      ['export', '--platform', 'web', '--output-dir', exportDirectory, '--source-maps'],
      path.join(workDirectory, 'pages.log'),
    ).waitForSuccess();
    writeFileSync(hashFile, hashInputs(exportDirectory));
  }

  const hostingDirectory = path.join(workDirectory, 'hosting');
  rmSync(path.join(hostingDirectory, '_expo'), { recursive: true, force: true });
  cpSync(exportDirectory, hostingDirectory, { recursive: true });
  cpSync(MAP_DIRECTORY, path.join(hostingDirectory, 'map'), { recursive: true });
}
