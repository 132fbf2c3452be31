import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { require as requireTypeScript } from 'tsx/cjs/api';

const sourceDirectory = path.join(__dirname, '../src');
const domainDirectory = path.join(__dirname, '../../domain/src');

export interface IndexConfig {
  indexes: {
    collectionGroup: string;
    queryScope: 'COLLECTION' | 'COLLECTION_GROUP';
    fields: { fieldPath: string; order?: string; arrayConfig?: string }[];
  }[];
  fieldOverrides: {
    collectionGroup: string;
    fieldPath: string;
    indexes: { queryScope: string; order?: string; arrayConfig?: string }[];
  }[];
}

function readSourceFiles(suffix: string): string[] {
  return readdirSync(sourceDirectory, { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith(suffix))
    .sort()
    .map((file) => readFileSync(path.join(sourceDirectory, file), 'utf8'));
}

function readDomainConstant(moduleName: string, name: string): string {
  const value: unknown = requireTypeScript(path.join(domainDirectory, `${moduleName}.ts`), __filename)[name];
  if (value === undefined) throw new Error(`Domain module "${moduleName}" does not export ${name}.`);
  return JSON.stringify(value);
}

/**
 * Joins the features' `.rules` files. `{{NAME}}` is replaced by that export of the domain's `constants`
 * module, and `{{module/path:NAME}}` by an export of another domain module.
 */
export function buildRules(): string {
  const body = readSourceFiles('.rules')
    .join('\n')
    .replace(
      /\{\{(?:([\w/-]+):)?([A-Z][A-Z\d_]*)\}\}/g,
      (_match, moduleName: string | undefined, name: string) =>
        readDomainConstant(moduleName ?? 'constants', name),
    );
  return `rules_version = '2';\nservice cloud.firestore {\nmatch /databases/{database}/documents {\n\n${body}\n}\n}\n`;
}

/** Merges the features' `indexes.json` files. */
export function buildIndexes(): IndexConfig {
  const configs = readSourceFiles('indexes.json').map((text) => JSON.parse(text) as Partial<IndexConfig>);
  const removeDuplicates = <T>(items: T[]) => [
    ...new Map(items.map((item) => [JSON.stringify(item), item])).values(),
  ];
  return {
    indexes: removeDuplicates(configs.flatMap((config) => config.indexes ?? [])),
    fieldOverrides: removeDuplicates(configs.flatMap((config) => config.fieldOverrides ?? [])),
  };
}
