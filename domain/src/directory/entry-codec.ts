import type { Schedule } from '../kennels/kennel';
import type { DirectoryEntry, DirectoryRun } from './entry';

// Installed apps decode these tuples: add new fields only at the end.
type RunTuple = [
  id: string,
  title: string,
  startAt: number,
  date: string,
  time: string,
  /** Null when it is the kennel's. */
  tz: string | null,
  area: [lat: number, lng: number] | null,
  startedAt: number | null,
  cancelledAt: number | null,
];

type EntryTuple = [
  id: string,
  names: [name: string, shortName: string],
  location: [city: string, region: string, country: string, lat: number, lng: number, tz: string],
  schedule: [Schedule['weekdays'], Schedule['time'], Schedule['frequency']],
  lastRunAt: number | null,
  runs: RunTuple[],
];

function encodeRun(run: DirectoryRun, kennelTimeZone: string): RunTuple {
  const { id, title, startAt, date, time, area, startedAt, cancelledAt } = run;
  const tz = run.tz === kennelTimeZone ? null : run.tz;
  return [id, title, startAt, date, time, tz, area && [area.lat, area.lng], startedAt, cancelledAt];
}

function decodeRun(tuple: RunTuple, kennelTimeZone: string): DirectoryRun {
  const [id, title, startAt, date, time, runTimeZone, coordinates, startedAt, cancelledAt] = tuple;
  const tz = runTimeZone ?? kennelTimeZone;
  const area = coordinates && { lat: coordinates[0], lng: coordinates[1] };
  return { id, title, startAt, date, time, tz, area, startedAt, cancelledAt, finishedAt: null };
}

function encodeEntry(entry: DirectoryEntry): EntryTuple {
  const { weekdays, time, frequency } = entry.schedule;
  return [
    entry.id,
    [entry.name, entry.shortName],
    [entry.city, entry.region, entry.country, entry.lat, entry.lng, entry.tz],
    [weekdays, time, frequency],
    entry.lastRunAt,
    entry.runs.map((run) => encodeRun(run, entry.tz)),
  ];
}

function decodeEntry(tuple: EntryTuple): DirectoryEntry {
  const [id, [name, shortName], location, [weekdays, time, frequency], lastRunAt, runTuples] = tuple;
  const [city, region, country, lat, lng, tz] = location;
  const schedule = { weekdays, time, frequency };
  const runs = runTuples.map((run) => decodeRun(run, tz));
  return { id, name, shortName, city, region, country, lat, lng, tz, schedule, lastRunAt, runs };
}

export const encodeEntries = (entries: readonly DirectoryEntry[]): string =>
  JSON.stringify(entries.map(encodeEntry));

export const decodeEntries = (text: string): DirectoryEntry[] =>
  (JSON.parse(text) as EntryTuple[]).map(decodeEntry);
