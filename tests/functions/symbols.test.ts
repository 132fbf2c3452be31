import { readSymbols } from '@packhorn/backend/symbols/read-symbols';
import {
  reorderSymbolsEndpoint,
  saveSymbolEndpoint,
  setSymbolStatusEndpoint,
} from '@packhorn/domain/symbols/endpoints';
import { listActiveSymbols } from '@packhorn/domain/symbols/legend';
import { getLibraryDesign } from '@packhorn/domain/symbols/library';
import { randomUUID } from 'node:crypto';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { createId } from '../../dev/seed/builders';
import { buildSymbol } from '../../dev/seed/trail-builders';
import { admin, factory } from '../support/backend';
import { callAs } from '../support/functions';

let officer, member, kennelId;

beforeAll(async () => {
  [officer, member] = await Promise.all([factory.createUser(), factory.createUser()]);
});

beforeEach(async () => {
  kennelId = createId('kennel');
  await factory.saveDocument('memberships', {
    id: `${kennelId}_${officer.id}`,
    kennelId,
    userId: officer.id,
    roles: ['admin'],
  });
});

const createSaveInput = (overrides) => ({
  kennelId,
  symbolId: randomUUID(),
  replacedSymbolId: null,
  design: getLibraryDesign('view'),
  ...overrides,
});
const saveSymbol = (overrides) => callAs(officer, saveSymbolEndpoint, createSaveInput(overrides));
const setStatus = (symbolId, status) =>
  callAs(officer, setSymbolStatusEndpoint, { kennelId, symbolId, status });
const readLegend = async () =>
  listActiveSymbols(await readSymbols(admin.db, kennelId)).map(({ label }) => label);

test('a new symbol follows the defaults', async () => {
  await saveSymbol();
  expect(await readLegend()).toEqual(['Check', 'False trail', 'Drink stop', 'View']);
});

test('a retried save adds one symbol', async () => {
  const symbolId = randomUUID();
  await saveSymbol({ symbolId });
  await saveSymbol({ symbolId });
  expect(await readLegend()).toHaveLength(4);
});

test('a retry with another design is refused, not ignored', async () => {
  const symbolId = randomUUID();
  await saveSymbol({ symbolId });
  await expect(saveSymbol({ symbolId, design: getLibraryDesign('hill') })).rejects.toThrow('earlier save');
});

test('an edited symbol keeps its index in the legend', async () => {
  await saveSymbol({ replacedSymbolId: 'default-falseTrail' });
  expect(await readLegend()).toEqual(['Check', 'View', 'Drink stop']);
});

test('an edit leaves the design that past marks refer to', async () => {
  await saveSymbol({ replacedSymbolId: 'default-check' });
  const symbols = await readSymbols(admin.db, kennelId);
  expect(symbols.find(({ id }) => id === 'default-check')).toMatchObject(getLibraryDesign('check'));
});

test('a second edit of the same version is refused', async () => {
  await saveSymbol({ replacedSymbolId: 'default-check' });
  await expect(saveSymbol({ replacedSymbolId: 'default-check' })).rejects.toThrow('just been changed');
});

test('a retired symbol leaves the legend', async () => {
  await setStatus('default-check', 'retired');
  expect(await readLegend()).toEqual(['False trail', 'Drink stop']);
});

test('a restored symbol returns at the end', async () => {
  await setStatus('default-check', 'retired');
  await setStatus('default-check', 'active');
  expect(await readLegend()).toEqual(['False trail', 'Drink stop', 'Check']);
});

test('the last symbol cannot be retired', async () => {
  await setStatus('default-check', 'retired');
  await setStatus('default-falseTrail', 'retired');
  await expect(setStatus('default-drinkStop', 'retired')).rejects.toThrow('at least one symbol');
});

test('reordering keeps a symbol that the list does not name', async () => {
  await callAs(officer, reorderSymbolsEndpoint, {
    kennelId,
    symbolIds: ['default-drinkStop', 'default-check'],
  });
  expect(await readLegend()).toEqual(['Drink stop', 'Check', 'False trail']);
});

test('the 101st symbol is refused with the limit', async () => {
  const symbols = Array.from({ length: 97 }, (_, index) => buildSymbol('view', { id: `view${index}` }));
  await Promise.all(symbols.map((symbol) => factory.saveDocument(`kennels/${kennelId}/markTypes`, symbol)));
  await expect(saveSymbol()).rejects.toThrow('A kennel can have 100 symbols.');
});

test('markup is refused as a drawing', async () => {
  const design = { ...getLibraryDesign('view'), glyph: { kind: 'drawing', strokes: ['<path d="M0 0"/>'] } };
  await expect(saveSymbol({ design })).rejects.toMatchObject({ code: 'functions/invalid-argument' });
});

describe.each([saveSymbolEndpoint, setSymbolStatusEndpoint, reorderSymbolsEndpoint])('$name', (endpoint) => {
  const callEndpointAs = (user) =>
    callAs(user, endpoint, createSaveInput({ status: 'retired', symbolIds: [] }));

  test('refuses a member who is no admin', async () => {
    await factory.createMembership(kennelId, member.id, ['member', 'hare']);
    await expect(callEndpointAs(member)).rejects.toMatchObject({ code: 'functions/permission-denied' });
  });

  test('refuses a signed-out visitor', () =>
    expect(callEndpointAs(null)).rejects.toMatchObject({ code: 'functions/unauthenticated' }));
});
