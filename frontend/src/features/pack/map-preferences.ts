import { z } from 'zod';
import { createStoredValue } from '@/platform/storage/stored-value';

export const storedMapTheme = createStoredValue('map-theme', z.enum(['day', 'night']), 'day');

export const storedRadarOrientation = createStoredValue(
  'radar-orientation',
  z.enum(['headingUp', 'northUp']),
  'headingUp',
);
