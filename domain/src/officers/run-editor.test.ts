import { expect, test } from 'vitest';
import { buildKennel, buildRun } from '../../../dev/seed/builders';
import { applyRunDetails, createRunFormSchema } from './run-editor';
import { getRunFormValues, suggestRunFormValues } from './run-form-values';

const startAt = Date.parse('2027-01-09T17:30:25Z');
const run = buildRun({
  kennelId: 'kennel',
  startAt,
  startedAt: startAt - 60_000,
  finishedAt: startAt + 3_600_000,
});

const parseForm = (values) => createRunFormSchema('GBP').safeParse({ ...getRunFormValues(run), ...values });
const editRun = (values) => applyRunDetails(run, parseForm(values).data, { position: run.start, tz: run.tz });

test.each([
  ['5', 500],
  ['5.50', 550],
  ['5,50', 550],
  [' £5 ', 500],
  ['', 0],
])('the fee "%s" is %i pence', (feeMinor, expected) => {
  expect(parseForm({ feeMinor }).data.feeMinor).toBe(expected);
});

test.each(['1,500', 'five', '-5'])('the fee "%s" is refused with an example', (feeMinor) => {
  expect(parseForm({ feeMinor }).error.issues[0].message).toContain('5 or 5.50');
});

test.each([
  ['', null],
  ['412', 412],
  ['#412', 412],
  ['1,412', 1412],
])('the run number "%s" is %s', (number, expected) => {
  expect(parseForm({ number }).data.number).toBe(expected);
});

test.each(['0', '4.5', '12a'])('the run number "%s" is refused', (number) => {
  expect(parseForm({ number }).error.issues[0].message).toContain('whole number');
});

test('a date that does not exist is refused', () => {
  expect(parseForm({ date: '2027-02-30' }).success).toBe(false);
});

test('saving unchanged details changes nothing', () => {
  expect(editRun({})).toEqual(run);
});

test('postponing a run by a week clears its start and finish', () => {
  expect(editRun({ date: '2027-01-16' })).toMatchObject({ startedAt: null, finishedAt: null });
});

test('correcting the time by minutes keeps the start and finish', () => {
  expect(editRun({ time: '18:45' })).toMatchObject({ startedAt: run.startedAt, finishedAt: run.finishedAt });
});

test("a new run takes the next number and the kennel's usual day, time and fee", () => {
  const kennel = buildKennel({ schedule: { weekdays: [2], time: '18:30', frequency: 'weekly' } });
  expect(suggestRunFormValues(kennel, 412, startAt)).toMatchObject({
    number: '413',
    date: '2027-01-12',
    time: '18:30',
    feeMinor: '5.00',
  });
});
