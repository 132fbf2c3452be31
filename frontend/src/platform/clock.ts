import { MINUTE_MS } from '@packhorn/domain/constants';
import { getServerTimeEndpoint } from '@packhorn/domain/server-time';
import { useEffect, useState } from 'react';
import { z } from 'zod';
import { callApi } from './firebase/call-api';
import { createStoredValue } from './storage/stored-value';

const clockOffsetMs = createStoredValue('clock-offset', z.number(), 0);

/** The device's clock, corrected by its measured offset from the server's. */
export function getNow(): number {
  return Date.now() + clockOffsetMs.get();
}

export async function measureClockOffset(): Promise<void> {
  const sentAt = Date.now();
  const serverTime = await callApi(getServerTimeEndpoint, null);
  const minOffsetMs = serverTime - Date.now();
  const maxOffsetMs = serverTime - sentAt;
  // The smallest correction that the round trip allows, so a slow response does not skew a correct clock.
  clockOffsetMs.set(Math.min(maxOffsetMs, Math.max(minOffsetMs, 0)));
}

export function useNow(intervalMs = MINUTE_MS / 4): number {
  const [now, setNow] = useState(getNow);
  useEffect(() => {
    const timer = setInterval(() => setNow(getNow()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);
  return now;
}
