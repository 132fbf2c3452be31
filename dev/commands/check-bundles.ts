import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ID } from '../addresses';
import { TEST_PASSWORD } from '../demo';
import { ROOT_DIRECTORY, SetupError } from '../servers/environment';
import { runCommand } from './run-command';

const OUTPUT_DIRECTORIES = ['backend/dist', 'frontend/dist'];
const DEV_SOURCE_PATTERN = /^[./]*(dev|tests|frontend\/testing)\//;

function listBundles(directory: string): string[] {
  const bundles = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((file) =>
    file.endsWith('.js'),
  );
  if (bundles.length === 0) throw new SetupError(`${directory} holds no bundle. Run "npm run build" first.`);
  return bundles.map((file) => path.join(directory, file));
}

function findDevContent(bundle: string): string[] {
  const { sources } = JSON.parse(readFileSync(`${bundle}.map`, 'utf8')) as { sources: string[] };
  const code = readFileSync(bundle, 'utf8');
  return [
    ...sources.filter((source) => DEV_SOURCE_PATTERN.test(source)),
    ...[PROJECT_ID, TEST_PASSWORD].filter((text) => code.includes(text)),
  ];
}

runCommand(async () => {
  const bundles = OUTPUT_DIRECTORIES.flatMap((directory) =>
    listBundles(path.join(ROOT_DIRECTORY, directory)),
  );
  const problems = bundles.flatMap((bundle) =>
    findDevContent(bundle).map((content) => `${bundle} contains ${content}`),
  );
  if (problems.length > 0) throw new SetupError(problems.join('\n'));
  console.log(`None of the ${bundles.length} production bundles contains dev code.`);
});
