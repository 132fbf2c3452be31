import type { DirectoryEntry } from '@packhorn/domain/directory/entry';
import { decodeEntries } from '@packhorn/domain/directory/entry-codec';
import { MANIFEST_PATH, manifestSchema, type Shard, shardSchema } from '@packhorn/domain/directory/shards';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { z } from 'zod';
import { createStore, useStore } from 'zustand';
import { reportError } from '@/platform/crash-reports';
import type { Remote } from '@/platform/firebase/remote';
import { useDocument } from '@/platform/firebase/use-live-data';
import { useIsOnline } from '@/platform/network/connection';
import { getServices } from '@/platform/services';
import { createCacheEntry } from '@/platform/storage/cache';
import { createShardLoader, fetchShard } from './shard-loader';

interface DirectoryState {
  /** The ids of the shards that `entries` came from, joined. */
  version?: string;
  entries?: DirectoryEntry[];
  error: unknown;
}

const entriesByShard = new WeakMap<Shard, DirectoryEntry[]>();

/** An update usually replaces one shard, so the others are not decoded again. */
function getShardEntries(shard: Shard): DirectoryEntry[] {
  const entries = entriesByShard.get(shard) ?? decodeEntries(shard.entries);
  entriesByShard.set(shard, entries);
  return entries;
}

function decodeShards(shards: Shard[]): DirectoryState {
  return {
    version: shards.map(({ id }) => id).join(),
    entries: shards.flatMap(getShardEntries),
    error: null,
  };
}

function createDirectory() {
  const cacheEntry = createCacheEntry(null, 'directory-shards', z.array(shardSchema));
  const cachedShards = cacheEntry.read();
  const loadShards = createShardLoader((id) => fetchShard(getServices().firebase.db, id), cachedShards ?? []);
  const store = createStore<DirectoryState>(() =>
    cachedShards ? decodeShards(cachedShards) : { error: null },
  );
  let latestVersion: string | undefined;

  async function updateShards(shardIds: string[]): Promise<void> {
    const version = shardIds.join();
    latestVersion = version;
    try {
      const shards = await loadShards(shardIds);
      const state = store.getState();
      const isSuperseded = version !== latestVersion && state.entries !== undefined;
      if (!shards || isSuperseded || version === state.version) return;
      store.setState(decodeShards(shards));
      cacheEntry.write(shards);
    } catch (error) {
      store.setState({ error });
      reportError(error);
    }
  }

  return { store, updateShards };
}

let directory: ReturnType<typeof createDirectory> | undefined;
const getDirectory = () => (directory ??= createDirectory());

/** Every kennel, from the copy on disk. Changed shards are downloaded only while the screen is focused. */
export function useDirectory(): Remote<DirectoryEntry[]> {
  const { store, updateShards } = getDirectory();
  const { entries, error } = useStore(store);
  const manifest = useDocument({ path: MANIFEST_PATH, schema: manifestSchema });
  const isFocused = useIsFocused();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (isFocused && isOnline && manifest.status === 'ready' && !manifest.isStale)
      void updateShards(manifest.data?.shards.map(({ id }) => id) ?? []);
  }, [manifest, isFocused, isOnline, updateShards]);

  if (entries) return { ...manifest, status: 'ready', data: entries };
  if (manifest.status !== 'ready') return { ...manifest, data: undefined };
  if (!isOnline) return { ...manifest, status: 'offline', data: undefined };
  return { ...manifest, status: error ? 'error' : 'loading', data: undefined, error };
}
