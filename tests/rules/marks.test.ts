import { DAY_MS, HOUR_MS } from '@packhorn/domain/constants';
import { describe, test } from 'vitest';
import { buildMark, buildSymbol } from '../../dev/seed/trail-builders';
import { assertFails, assertSucceeds, getDatabase, seedDocuments, setUpRulesTests } from '../support/rules';

setUpRulesTests();

const MARK_PATH = 'runs/run/marks/mark';
const SYMBOL_PATH = 'kennels/kennel/markTypes/caution';
const CAUTION = { typeId: 'caution', meaning: 'hazard' };

function writeMark(userId, overrides = {}) {
  const { id, ...fields } = buildMark({ userId, ...overrides });
  return getDatabase(userId).doc(MARK_PATH).set(fields, { merge: true });
}

describe('dropping', () => {
  test('a member drops a mark', () => assertSucceeds(writeMark('member')));

  test('a visitor in the pack drops a mark', async () => {
    await seedDocuments({ 'runs/run/packMembers/stranger': { userId: 'stranger' } });
    await assertSucceeds(writeMark('stranger'));
  });

  test.each(['follower', 'barred', 'stranger', null])('%s cannot drop a mark', (userId) =>
    assertFails(writeMark(userId)),
  );

  test("a member cannot drop a mark in another's name", () =>
    assertFails(writeMark('member', { userId: 'admin' })));

  test('an identical retry is accepted', async () => {
    const at = Date.now();
    await writeMark('member', { at });
    await assertSucceeds(writeMark('member', { at }));
  });

  test('a hare drops an official mark days before the run', async () => {
    await seedDocuments({ 'runs/run': { startAt: Date.now() + 3 * DAY_MS } });
    await assertSucceeds(writeMark('hare', { official: true }));
  });

  test.each(['member', 'admin'])('%s cannot drop an official mark', (userId) =>
    assertFails(writeMark(userId, { official: true })),
  );

  test('a concealed hare cannot drop an unofficial mark', async () => {
    await seedDocuments({ 'runs/run': { concealedHareIds: ['hare'] } });
    await assertFails(writeMark('hare'));
  });

  test('a mark made during the run is accepted a day after it', async () => {
    const startAt = Date.now() - DAY_MS;
    await seedDocuments({ 'runs/run': { startAt } });
    await assertSucceeds(writeMark('member', { at: startAt + HOUR_MS }));
  });

  test.each([
    ['before tracking opens', { startAt: Date.now() + DAY_MS }],
    ['after the finish', { finishedAt: Date.now() - 1_000 }],
    ['on a cancelled run', { cancelledAt: 1 }],
  ])('a mark made %s is refused', async (_name, runFields) => {
    await seedDocuments({ 'runs/run': runFields });
    await assertFails(writeMark('member'));
  });

  test('a run at its limit refuses another mark', async () => {
    await seedDocuments({ 'runs/run/trailState/current': { isAtMarkLimit: true } });
    await assertFails(writeMark('member'));
  });

  test.each([
    { lat: 91 },
    { note: 'x'.repeat(81) },
    { bearingDeg: 361 },
    { at: Date.now() + HOUR_MS },
    { uncoveredAt: 1 },
    { meaning: 'hazard' },
  ])('a mark with %j is refused', (fields) => assertFails(writeMark('member', fields)));
});

describe('symbols', () => {
  test.each(['active', 'retired'])("a mark can use the kennel's %s symbol", async (status) => {
    await seedDocuments({ [SYMBOL_PATH]: buildSymbol('caution', { status }) });
    await assertSucceeds(writeMark('member', CAUTION));
  });

  test("a mark cannot use another kennel's symbol", async () => {
    await seedDocuments({ 'kennels/other/markTypes/caution': buildSymbol('caution') });
    await assertFails(writeMark('member', CAUTION));
  });

  test('a signed-out visitor reads the symbols', () =>
    assertSucceeds(getDatabase(null).collection('kennels/kennel/markTypes').get()));

  test.each(['admin', 'member', null])('%s cannot write a symbol directly', (userId) =>
    assertFails(getDatabase(userId).doc(SYMBOL_PATH).set(buildSymbol('caution'))),
  );
});

describe('changing', () => {
  const getMarkAs = async (userId) => {
    await seedDocuments({ [MARK_PATH]: buildMark({ userId: 'member' }) });
    return getDatabase(userId).doc(MARK_PATH);
  };

  test('the owner moves a mark', async () => assertSucceeds((await getMarkAs('member')).update({ lat: 1 })));

  test('the owner deletes a mark', async () => assertSucceeds((await getMarkAs('member')).delete()));

  test('deleting a mark that was never sent is accepted', () =>
    assertSucceeds(getDatabase('member').doc(MARK_PATH).delete()));

  test.each(['admin', 'hare', null])("%s cannot move someone else's mark", async (userId) =>
    assertFails((await getMarkAs(userId)).update({ lat: 1 })),
  );

  test.each(['admin', 'hare', null])("%s cannot delete someone else's mark", async (userId) =>
    assertFails((await getMarkAs(userId)).delete()),
  );

  test("a member cannot take over someone else's mark", async () =>
    assertFails((await getMarkAs('admin')).update({ userId: 'admin' })));

  test.each([{ official: true }, { typeId: 'other' }, { uncoveredAt: 1 }])(
    'the owner cannot set %j',
    async (fields) => assertFails((await getMarkAs('member')).update(fields)),
  );
});
