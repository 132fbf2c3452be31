import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { reportError } from '../crash-reports';
import { isOnline } from '../network/connection';
import { getServices } from '../services';
import { useSession } from '../session';
import { files } from '../storage/files';
import { LaneSender, type LaneSnapshot } from './lane-sender';
import type { OutboxLane } from './outbox-lane';

const EMPTY_SNAPSHOT: LaneSnapshot<never> = { pending: [], refused: [] };

const registeredLanes: OutboxLane<unknown>[] = [];
const sendersByKey = new Map<string, LaneSender<unknown>>();
const useOutboxRevision = create<number>(() => 0);

export function registerLanes(lanes: OutboxLane<unknown>[]): void {
  registeredLanes.push(...lanes);
}

function isLaneBlocked(laneName: string, userId: string): boolean {
  return registeredLanes.some((lane) => {
    if (!lane.listBlockedLanes) return false;
    const { pending } = getLaneSender(lane, userId).getSnapshot();
    return pending.flatMap(lane.listBlockedLanes).includes(laneName);
  });
}

function handleLaneChange(lane: OutboxLane<unknown>): void {
  useOutboxRevision.setState((revision) => revision + 1, true);
  // The change may have unblocked other lanes.
  if (lane.listBlockedLanes) void flushOutbox();
}

export function getLaneSender<T>(lane: OutboxLane<T>, userId: string): LaneSender<T> {
  const key = `${userId}/${lane.name}`;
  if (!sendersByKey.has(key)) {
    const sender = new LaneSender<unknown>(lane, {
      files,
      client: getServices().firebase,
      userId,
      canSend: () =>
        isOnline() && useSession.getState().userId === userId && !isLaneBlocked(lane.name, userId),
      onChange: () => handleLaneChange(lane),
      onError: reportError,
    });
    sendersByKey.set(key, sender);
  }
  return sendersByKey.get(key) as LaneSender<T>;
}

function listSenders(userId: string | null): LaneSender<unknown>[] {
  return userId ? registeredLanes.map((lane) => getLaneSender(lane, userId)) : [];
}

export async function flushOutbox(): Promise<void> {
  await Promise.all(listSenders(useSession.getState().userId).map((sender) => sender.flush()));
}

export function useLaneSnapshot<T>(lane: OutboxLane<T>): LaneSnapshot<T> {
  const userId = useSession((session) => session.userId);
  return useSyncExternalStore(useOutboxRevision.subscribe, () =>
    userId ? getLaneSender(lane, userId).getSnapshot() : EMPTY_SNAPSHOT,
  );
}

/** The signed-in user's payloads that the server has not acknowledged yet, oldest first. */
export function usePendingPayloads<T>(lane: OutboxLane<T>): T[] {
  return useLaneSnapshot(lane).pending;
}

export interface RefusedRecord {
  id: string;
  description: string;
  reason: string;
  retry(): void;
  discard(): void;
}

export function useRefusedRecords(): RefusedRecord[] {
  useOutboxRevision();
  const userId = useSession((session) => session.userId);
  return listSenders(userId).flatMap((sender) =>
    sender.getSnapshot().refused.map((entry) => ({
      id: `${sender.lane.name}/${entry.key}`,
      description: sender.lane.describe(entry.payload.payload),
      reason: entry.payload.reason,
      retry: () => sender.retryRefused(entry),
      discard: () => sender.discardRefused(entry),
    })),
  );
}
