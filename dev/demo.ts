import type { Role } from '@packhorn/domain/kennels/membership';

export const TEST_PASSWORD = 'on-on-on-on';
export const getTestEmail = (userId: string): string => `${userId.toLowerCase()}@packhorn.test`;

export const DEMO_KENNEL_ID = 'demo-kennel';
export const DEMO_LIVE_RUN_ID = 'demo-live';
export const DEMO_UPCOMING_RUN_IDS = ['demo-upcoming-1', 'demo-upcoming-2', 'demo-upcoming-3'] as const;
/** Most recent first. */
export const DEMO_FINISHED_RUN_IDS = ['demo-finished-1', 'demo-finished-2', 'demo-finished-3'] as const;

export const DEMO_LOGINS: { id: string; label: string; hashName: string; roles: Role[] }[] = [
  { id: 'hasher', label: 'Hasher', hashName: 'Wrong Way Wanda', roles: ['member'] },
  { id: 'hare', label: 'Hare', hashName: 'Flour Power', roles: ['member', 'hare'] },
  { id: 'admin', label: 'Admin', hashName: 'Grand Mishap', roles: ['member', 'admin'] },
  { id: 'cashier', label: 'Cashier', hashName: 'Loose Change', roles: ['member', 'cashier'] },
  { id: 'songmeister', label: 'Songmeister', hashName: 'Flat Note', roles: ['member', 'songmeister'] },
];

export const SIMULATED_HASHERS = [
  'Mud Magnet',
  'Shortcut Sid',
  'Nettle Queen',
  'Two Left Feet',
  'Soggy Socks',
  'Just Björn',
  'Lost Property',
  'Bramble Rambler',
  'Late Again',
  'Puddle Jumper',
  'Snack Stop',
  'Slow Loris',
].map((hashName, index) => ({ id: `simulated${index}`, hashName, speedMps: 3.2 - index * 0.13 }));
