import { expect, test } from 'vitest';
import { generateFixes } from '../../../dev/simulation/synthetic-run';
import { getDestination } from '../geo/sphere';
import { hasReachedOnInn, INITIAL_ARRIVAL, updateArrival } from './on-inn';

const START = { lat: 57.7, lng: 11.9, t: 0 };
const ONE_KM_EAST = getDestination(START, 90, 1_000);
const OUT = { seconds: 400, speedMps: 2.5 };
const BACK = { ...OUT, turnDeg: 180 };
const STAY = { seconds: 600, speedMps: 0 };

function reachesOnInn(legs, ends = {}) {
  let arrival = INITIAL_ARRIVAL;
  return generateFixes(START, legs).some((fix) => {
    arrival = updateArrival(arrival, { start: START, onInn: null, startAt: 0, ...ends }, fix);
    return hasReachedOnInn(arrival, fix.t);
  });
}

test('staying at the start after the trail is the On Inn', () => {
  expect(reachesOnInn([OUT, BACK, STAY])).toBe(true);
});

test("staying at the hare's mark is the On Inn", () => {
  expect(reachesOnInn([OUT, STAY], { onInn: ONE_KM_EAST })).toBe(true);
});

test('waiting at the start before the trail is not', () => {
  expect(reachesOnInn([STAY])).toBe(false);
});

test('passing the start in mid-trail is not', () => {
  expect(reachesOnInn([OUT, BACK, OUT, STAY])).toBe(false);
});

test('walking to the start is not', () => {
  expect(reachesOnInn([OUT, STAY], { start: ONE_KM_EAST })).toBe(false);
});

test('a warm-up before the start time is not', () => {
  expect(reachesOnInn([OUT, BACK, STAY], { startAt: 900_000 })).toBe(false);
});
