import { DAY_MS } from '@packhorn/domain/constants';
import { getGridCell } from '@packhorn/domain/geo/grid-cell';
import type { Kennel } from '@packhorn/domain/kennels/kennel';
import type { Run } from '@packhorn/domain/runs/run';

/** In Slottsskogen park, where the offline map has streets. */
export const DEFAULT_POSITION = { lat: 57.686, lng: 11.943 };

export const createId = (prefix: string): string => `${prefix}${Math.random().toString(36).slice(2, 12)}`;

export function buildKennel(overrides: Partial<Kennel> = {}): Kennel {
  const id = overrides.id ?? createId('kennel');
  return {
    id,
    name: `Fictional ${id} H3`,
    shortName: '',
    city: 'Gothenburg',
    region: 'Västra Götaland',
    country: 'SE',
    ...DEFAULT_POSITION,
    tz: 'Europe/Stockholm',
    description: '',
    schedule: { weekdays: [], time: null, frequency: null },
    feeMinor: 500,
    currency: 'GBP',
    foundedYear: null,
    website: '',
    contact: '',
    welcomesWalkers: false,
    welcomesDogs: false,
    followerCount: 0,
    isClaimed: true,
    createdAt: Date.now(),
    ...overrides,
  };
}

/** A run that starts tomorrow, unless `overrides` say otherwise. */
export function buildRun(overrides: Partial<Run> & Pick<Run, 'kennelId'>): Run {
  return {
    id: createId('run'),
    title: 'Fictional run',
    number: null,
    startAt: Date.now() + DAY_MS,
    tz: 'Europe/Stockholm',
    start: DEFAULT_POSITION,
    startName: 'The park gate',
    gridCell: getGridCell(overrides.start ?? DEFAULT_POSITION),
    feeMinor: 500,
    currency: 'GBP',
    description: '',
    hareIds: [],
    concealedHareIds: [],
    startedAt: null,
    finishedAt: null,
    cancelledAt: null,
    createdAt: Date.now(),
    ...overrides,
  };
}
