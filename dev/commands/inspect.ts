import path from 'node:path';
import { listModuleNames, loadModule } from '../modules';
import { SetupError } from '../servers/environment';
import { runCommand } from './run-command';

const INSPECTOR_DIRECTORY = path.join(__dirname, '../inspect');

interface Inspector {
  /** Returns JSON data, or throws a `UserError` that names the cause. */
  inspectInput(argument: string): unknown;
}

runCommand(async () => {
  const [name = '', ...words] = process.argv.slice(2);
  const names = listModuleNames(INSPECTOR_DIRECTORY);
  if (!names.includes(name) || words.length === 0)
    throw new SetupError(`Usage: npm run inspect -- <${names.join('|')}> <file or query>`);
  // npm runs scripts in the repository's root; a relative path is meant from where the user stands.
  process.chdir(process.env.INIT_CWD ?? '.');
  console.log(
    JSON.stringify(await loadModule<Inspector>(INSPECTOR_DIRECTORY, name).inspectInput(words.join(' '))),
  );
});
