import { z } from 'zod';
import type { Endpoint } from '../api';
import { TRACKING_OPENS_BEFORE_START_MS } from '../constants';
import { getGridCell } from '../geo/grid-cell';
import { type Position, positionSchema } from '../geo/position';
import { idSchema } from '../ids';
import { minorAmountSchema } from '../money/currency';
import { createAmountInputSchema } from '../payments/amount-input';
import type { Run } from '../runs/run';
import { getTimestamp, getWallClock } from '../time/zoned-time';
import { createTextSchema } from '../text/text-schema';

export const MAX_HARES_PER_RUN = 20;
const TITLE_MAX_LENGTH = 100;
const START_NAME_MAX_LENGTH = 120;
const DESCRIPTION_MAX_LENGTH = 4_000;
const MAX_RUN_NUMBER = 999_999;
const RUN_NUMBER_MESSAGE = 'Enter a whole number above zero, or leave it empty.';

export const runDateSchema = z.iso.date('Pick a date.').regex(/^(19|20)/, 'Pick a year from 1900 to 2099.');

/** `date` and `time` are the wall clock at the start; the server supplies the time zone. */
const runDetailsSchema = z.object({
  title: createTextSchema(TITLE_MAX_LENGTH).min(1, 'Give the run a title.'),
  number: z
    .int(RUN_NUMBER_MESSAGE)
    .min(1, RUN_NUMBER_MESSAGE)
    .max(MAX_RUN_NUMBER, 'That number is too big.')
    .nullable(),
  date: runDateSchema,
  time: z.iso.time({ precision: -1, error: 'Pick a time.' }),
  start: positionSchema.nullable(),
  startName: createTextSchema(START_NAME_MAX_LENGTH),
  hareIds: z.array(idSchema).max(MAX_HARES_PER_RUN, `A run has at most ${MAX_HARES_PER_RUN} hares.`),
  feeMinor: minorAmountSchema,
  description: createTextSchema(DESCRIPTION_MAX_LENGTH),
});
export type RunDetails = z.infer<typeof runDetailsSchema>;

/** Parses "1412", "#1412" or "1,412". Returns null for an empty field and NaN for anything else. */
function parseRunNumber(text: string): number | null {
  const digits = text.replace(/[#\s]|[,.](?=\d{3}$)/g, '');
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function createRunFormSchema(currency: string) {
  return runDetailsSchema.extend({
    number: z.string().trim().transform(parseRunNumber).pipe(runDetailsSchema.shape.number),
    feeMinor: createAmountInputSchema(currency),
  });
}
export type RunFormValues = z.input<ReturnType<typeof createRunFormSchema>>;

export const createRunEndpoint = {
  name: 'createRun',
  /** `runId` is generated on the device, so a retry updates the run instead of adding a second one. */
  input: z.object({ runId: z.uuid(), kennelId: idSchema, details: runDetailsSchema }),
  output: z.null(),
} satisfies Endpoint;

export const updateRunEndpoint = {
  name: 'updateRun',
  input: z.object({ runId: idSchema, details: runDetailsSchema }),
  output: z.null(),
} satisfies Endpoint;

export const setRunCancelledEndpoint = {
  name: 'setRunCancelled',
  input: z.object({ runId: idSchema, isCancelled: z.boolean() }),
  output: z.null(),
} satisfies Endpoint;

export const deleteRunEndpoint = {
  name: 'deleteRun',
  input: z.object({ runId: idSchema }),
  output: z.null(),
} satisfies Endpoint;

export const getTimeZoneEndpoint = {
  name: 'getTimeZone',
  input: positionSchema,
  output: z.string(),
} satisfies Endpoint;

interface RunLocation {
  /** The start, or the kennel's position while the start is unannounced. */
  position: Position;
  tz: string;
}

function toRunFields({ date, time, ...details }: RunDetails, { position, tz }: RunLocation) {
  return {
    ...details,
    startName: details.start ? details.startName : '',
    hareIds: [...new Set(details.hareIds)],
    startAt: getTimestamp({ date, time }, tz),
    tz,
    gridCell: getGridCell(position),
  };
}

export function buildNewRun(
  identity: Pick<Run, 'id' | 'kennelId' | 'currency' | 'createdAt'>,
  details: RunDetails,
  location: RunLocation,
): Run {
  return {
    ...identity,
    ...toRunFields(details, location),
    concealedHareIds: [],
    startedAt: null,
    finishedAt: null,
    cancelledAt: null,
  };
}

export function applyRunDetails(run: Run, details: RunDetails, location: RunLocation): Run {
  const edited = { ...run, ...toRunFields(details, location) };
  const { date, time } = getWallClock(run.startAt, location.tz);
  if (date === details.date && time === details.time) return { ...edited, startAt: run.startAt };

  // A run postponed beyond its recorded start or finish is planned again.
  const { startedAt, finishedAt } = run;
  const trackingOpensAt = edited.startAt - TRACKING_OPENS_BEFORE_START_MS;
  return {
    ...edited,
    startedAt: startedAt !== null && startedAt >= trackingOpensAt ? startedAt : null,
    finishedAt: finishedAt !== null && finishedAt >= edited.startAt ? finishedAt : null,
  };
}
