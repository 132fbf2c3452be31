import type { DirectoryEntry } from '@packhorn/domain/directory/entry';
import { buildKennelIndex, type KennelIndex } from '@packhorn/domain/explore/search-kennels';
import type { Gazetteer } from '@packhorn/domain/places/gazetteer';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useIsOnline } from '@/platform/network/connection';

interface GazetteerState {
  status: 'idle' | 'loading' | 'ready' | 'failed';
  gazetteer?: Gazetteer;
}

const useGazetteerState = create<GazetteerState>(() => ({ status: 'idle' }));
const kennelIndexes = new WeakMap<readonly DirectoryEntry[], KennelIndex>();

function requestGazetteer(): void {
  const { status } = useGazetteerState.getState();
  if (status === 'loading' || status === 'ready') return;
  useGazetteerState.setState({ status: 'loading' });
  import('@packhorn/domain/places/load-gazetteer').then(
    ({ loadGazetteer }) => useGazetteerState.setState({ status: 'ready', gazetteer: loadGazetteer() }),
    // A phone has the data in its bundle, but a browser downloads it.
    () => useGazetteerState.setState({ status: 'failed' }),
  );
}

/** Loads the list of places when a component first needs it. */
export function useGazetteer(): GazetteerState {
  const isOnline = useIsOnline();
  useEffect(requestGazetteer, [isOnline]);
  return useGazetteerState();
}

/** Built on first use, and kept until the directory changes. */
export function getKennelIndex(entries: readonly DirectoryEntry[]): KennelIndex {
  const index = kennelIndexes.get(entries) ?? buildKennelIndex(entries);
  kennelIndexes.set(entries, index);
  return index;
}
