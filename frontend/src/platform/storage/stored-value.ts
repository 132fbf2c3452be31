import { useSyncExternalStore } from 'react';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand';
import { parseIntactJson } from './file-store';
import { files } from './files';

const FORMAT_VERSION = 1;

export interface StoredValue<T> {
  get(): T;
  set(value: T): void;
  subscribe(onChange: () => void): () => void;
}

/**
 * A small value that survives a restart. It is written twice, so one copy is intact wherever a kill lands.
 * `schema` must keep accepting every shape that was ever stored.
 */
export function createStoredValue<T>(name: string, schema: z.ZodType<T>, initialValue: T): StoredValue<T> {
  const fileNames = [`${name}.json`, `${name}.copy.json`];
  const fileSchema = z.object({ version: z.literal(FORMAT_VERSION), value: z.unknown() });
  let store: StoreApi<{ value: T }> | undefined;

  function readValue(): T {
    const intactText = fileNames.map(files.read).find(parseIntactJson);
    if (!intactText) return initialValue;
    // Repairs a torn copy now, so that a second kill cannot tear the only intact one.
    for (const fileName of fileNames) {
      if (files.read(fileName) !== intactText) files.write(fileName, intactText);
    }
    return schema.parse(fileSchema.parse(JSON.parse(intactText)).value);
  }

  const getStore = () => (store ??= createStore(() => ({ value: readValue() })));

  return {
    get: () => getStore().getState().value,
    set(value) {
      const text = JSON.stringify({ version: FORMAT_VERSION, value });
      fileNames.forEach((fileName) => files.write(fileName, text));
      getStore().setState({ value });
    },
    subscribe: (onChange) => getStore().subscribe(onChange),
  };
}

export function useStoredValue<T>(storedValue: StoredValue<T>): T {
  return useSyncExternalStore(storedValue.subscribe, storedValue.get);
}
