import { describe, test } from 'vitest';
import { assertFails, assertSucceeds, getDatabase, setUpRulesTests } from '../support/rules';

setUpRulesTests();

describe.each(['songs/song', 'runs/run/songState/current'])('%s', (path) => {
  test('a signed-in user reads it', () => assertSucceeds(getDatabase('stranger').doc(path).get()));

  test('a signed-out visitor cannot read it', () => assertFails(getDatabase(null).doc(path).get()));

  test('a songmeister cannot write it directly', () =>
    assertFails(getDatabase('songmeister').doc(path).set({ kennelId: 'kennel' })));
});
