import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createCharges, sumPaid } from '../payments/charge';
import { getFeeItem } from '../payments/line-items';
import { applyOperations, countAffectedAttendees } from './ledger';

const EMPTY_LEDGER = { attendances: [], charges: [] };
const run = { id: 'run', kennelId: 'kennel', currency: 'GBP' };

const applyTo = (ledger, operations) => applyOperations(ledger, operations, { run, officerId: 'officer' });
const getSyncStates = ({ attendances }) =>
  Object.fromEntries(attendances.map(({ id, syncState }) => [id, syncState]));

function buildPaidCheckIn(attendanceId, userId, at) {
  const payer = { attendanceId, userId, visitorName: userId ? null : 'Visitor' };
  return [
    { type: 'checkIn', ...payer, at },
    { type: 'takeCash', paymentId: `cash-${attendanceId}`, payer, items: [getFeeItem(500)], at },
  ];
}

const uploadsArbitrary = fc
  .array(fc.tuple(fc.constantFrom('ann', 'bob', null), fc.nat(5)))
  .map((checkIns) => checkIns.map(([userId, at], index) => buildPaidCheckIn(`record${index}`, userId, at)));

test('the earliest record wins when it arrives second', () => {
  const uploads = [buildPaidCheckIn('late', 'ann', 2), buildPaidCheckIn('early', 'ann', 1)];
  expect(getSyncStates(uploads.reduce(applyTo, EMPTY_LEDGER))).toEqual({ early: 'synced', late: 'conflict' });
});

test('two visitors with one name are not a conflict', () => {
  const ledger = applyTo(EMPTY_LEDGER, [
    ...buildPaidCheckIn('a', null, 1),
    ...buildPaidCheckIn('b', null, 2),
  ]);
  expect(getSyncStates(ledger)).toEqual({ a: 'synced', b: 'synced' });
});

test('the arrival order does not change which records are synced', () => {
  fc.assert(
    fc.property(uploadsArbitrary, (uploads) => {
      expect(getSyncStates(uploads.reduceRight(applyTo, EMPTY_LEDGER))).toEqual(
        getSyncStates(uploads.reduce(applyTo, EMPTY_LEDGER)),
      );
    }),
  );
});

test('all cash is counted once through retries, conflicts and undone check-ins', () => {
  fc.assert(
    fc.property(uploadsArbitrary, fc.array(fc.nat(10)), (uploads, undoneIndexes) => {
      const undos = undoneIndexes.map((index) => ({ type: 'undoCheckIn', attendanceId: `record${index}` }));
      const { charges } = [...uploads, undos, ...uploads].reduce(applyTo, EMPTY_LEDGER);
      expect(sumPaid(charges, 'cash')).toBe(500 * uploads.length);
    }),
  );
});

test('removing a conflict moves its cash to the synced record', () => {
  const { charges } = applyTo(EMPTY_LEDGER, [
    ...buildPaidCheckIn('early', 'ann', 1),
    ...buildPaidCheckIn('late', 'ann', 2),
    { type: 'undoCheckIn', attendanceId: 'late' },
  ]);
  expect(charges.map(({ attendanceId }) => attendanceId)).toEqual(['early', 'early']);
});

test('a retried cash payment stays voided', () => {
  const upload = buildPaidCheckIn('a', 'ann', 1);
  const { charges } = applyTo(EMPTY_LEDGER, [
    ...upload,
    { type: 'voidCash', chargeId: 'cash-a_0' },
    ...upload,
  ]);
  expect(sumPaid(charges, 'cash')).toBe(0);
});

test('voidCash leaves a card charge unchanged', () => {
  const charges = createCharges(run, {
    ...buildPaidCheckIn('a', 'ann', 1)[1],
    method: 'card',
    takenBy: 'officer',
  });
  expect(
    applyTo({ attendances: [], charges }, [{ type: 'voidCash', chargeId: charges[0].id }]).charges,
  ).toEqual(charges);
});

test('a check-in and its cash count as one pending attendee', () => {
  const operations = [...buildPaidCheckIn('a', 'ann', 1), ...buildPaidCheckIn('b', 'bob', 2)];
  expect(countAffectedAttendees(operations, EMPTY_LEDGER)).toBe(2);
});
