import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

/** The names of the TypeScript modules directly inside `directory`, sorted. */
export function listModuleNames(directory: string): string[] {
  return readdirSync(directory)
    .filter((file) => file.endsWith('.ts') && !file.endsWith('.test.ts'))
    .map((file) => path.basename(file, '.ts'))
    .sort();
}

export function loadModule<Exports>(directory: string, name: string): Exports {
  return createRequire(__filename)(path.join(directory, `${name}.ts`));
}
