import { z } from 'zod';
import { createStoredValue } from '@/platform/storage/stored-value';

export const isSimulatedOffline = createStoredValue('dev-offline', z.boolean(), false);

export const locationMode = createStoredValue(
  'dev-location',
  z.enum(['standing', 'walking', 'device']),
  'standing',
);
