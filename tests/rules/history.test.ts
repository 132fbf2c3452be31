import { beforeEach, test } from 'vitest';
import { assertFails, assertSucceeds, getDatabase, seedDocuments, setUpRulesTests } from '../support/rules';

setUpRulesTests();

const PRIOR_RUNS = { kennelId: 'kennel', userId: 'member', runCount: 120 };
const getPriorRuns = (userId) => getDatabase(userId).doc('priorRuns/kennel_member');

beforeEach(() => seedDocuments({ 'priorRuns/kennel_member': PRIOR_RUNS }));

test('a user lists their prior run counts', () =>
  assertSucceeds(getDatabase('member').collection('priorRuns').where('userId', '==', 'member').get()));

test('a user changes their prior run count', () =>
  assertSucceeds(getPriorRuns('member').update({ runCount: 9 })));

test('a user deletes their prior run count', () => assertSucceeds(getPriorRuns('member').delete()));

test.each([0, 1.5, 10_000, '12'])('the prior run count %j is refused', (runCount) =>
  assertFails(getPriorRuns('member').update({ runCount })),
);

test.each(['admin', null])("%s cannot read another user's prior run count", (userId) =>
  assertFails(getPriorRuns(userId).get()),
);

test.each(['admin', null])("%s cannot write another user's prior run count", (userId) =>
  assertFails(getPriorRuns(userId).set(PRIOR_RUNS)),
);

test('a user cannot reset their export limit', () =>
  assertFails(getDatabase('member').doc('historyExports/member').delete()));
