import { SECOND_MS } from '../constants';

export const SHARE_DELAY_MS = 60 * SECOND_MS;
export const SHARE_REFRESH_INTERVAL_MS = 10 * SECOND_MS;

export const getSharedRunPath = (token: string): string => `/api/follow/${token}`;
