import { expect, test } from 'vitest';
import { buildIndexes } from '../../backend/scripts/firestore-config';
import { scanQueries, scanSource } from '../support/query-scanner';

// The emulator runs any query; production refuses one that no index serves.

const INDEX_MODES = {
  '==': 'ASCENDING',
  in: 'ASCENDING',
  'array-contains': 'CONTAINS',
  'array-contains-any': 'CONTAINS',
  asc: 'ASCENDING',
  desc: 'DESCENDING',
};
const { indexes, fieldOverrides } = buildIndexes();

function isServedByIndex({ collectionId, isGroup, filters, orders }) {
  const scope = isGroup ? 'COLLECTION_GROUP' : 'COLLECTION';
  const toKey = ([field, mode]) => `${field} ${INDEX_MODES[mode]}`;
  const equalityKeys = filters.filter(([, operator]) => operator in INDEX_MODES).map(toKey);
  const implicitOrders = filters
    .filter(
      ([field, operator]) =>
        !(operator in INDEX_MODES) && !orders.some(([orderField]) => orderField === field),
    )
    .map(([field]) => [field, 'asc']);
  const orderKeys = [...new Set([...orders, ...implicitOrders].map(toKey))];

  const hasSingleFieldIndex = (key) => {
    const [field, mode] = key.split(' ');
    const override = fieldOverrides.find(
      ({ collectionGroup, fieldPath }) => collectionGroup === collectionId && fieldPath === field,
    );
    return override
      ? override.indexes.some(
          (index) => index.queryScope === scope && (index.order ?? index.arrayConfig) === mode,
        )
      : !isGroup;
  };
  const needsCompositeIndex = orderKeys.length > 1 || (orderKeys.length === 1 && equalityKeys.length > 0);
  if (!needsCompositeIndex && [...equalityKeys, ...orderKeys].every(hasSingleFieldIndex)) return true;

  return indexes.some((index) => {
    const keys = index.fields.map((field) => `${field.fieldPath} ${field.order ?? field.arrayConfig}`);
    return (
      index.collectionGroup === collectionId &&
      index.queryScope === scope &&
      keys.slice(0, equalityKeys.length).sort().join() === equalityKeys.sort().join() &&
      keys.slice(equalityKeys.length).join() === orderKeys.join()
    );
  });
}

test.each(scanQueries())('an index serves the query at $location', (query) => {
  expect(isServedByIndex(query), JSON.stringify(query)).toBe(true);
});

test.each([
  "db.collection('runs').where('title', '==', title).orderBy('createdAt')",
  "db.collectionGroup('unindexed').where('userId', '==', userId)",
  "useQuery({ collection: 'runs', where: [['title', '==', title], ['createdAt', '>', 0]] })",
])('the check detects that no index serves %s', (code) => {
  expect(scanSource('example.ts', code).map(isServedByIndex)).toEqual([false]);
});

test('no field has two conflicting overrides', () => {
  const fields = fieldOverrides.map(({ collectionGroup, fieldPath }) => `${collectionGroup}.${fieldPath}`);
  expect(fields).toEqual([...new Set(fields)]);
});
