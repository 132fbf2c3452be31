import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { createMemoryFiles } from '../../../testing/memory-files';
import { DurableQueue } from './durable-queue';

const openQueue = (files) => new DurableQueue(files, 'queue', z.string());
const listPayloads = (queue) => queue.list().map((entry) => entry.payload);

test('reopening gives the same entries after any operations', () => {
  const operations = fc.array(
    fc.record({ key: fc.constantFrom('a', 'b', 'c'), payload: fc.option(fc.string({ unit: 'binary' })) }),
  );
  fc.assert(
    fc.property(operations, (list) => {
      const files = createMemoryFiles();
      const queue = openQueue(files);
      for (const { key, payload } of list) {
        if (payload === null) queue.remove(queue.list().filter((entry) => entry.key === key));
        else queue.put(key, payload);
      }
      expect(openQueue(files).list()).toEqual(queue.list());
    }),
  );
});

test('a file that ends in half a record keeps the whole records and accepts the next', () => {
  const files = createMemoryFiles();
  const queue = openQueue(files);
  queue.put('a', 'whole');
  queue.put('b', 'torn');
  files.write('queue', files.read('queue').slice(0, -9));

  openQueue(files).put('c', 'next');

  expect(listPayloads(openQueue(files))).toEqual(['whole', 'next']);
});

test('removing an entry keeps the payload that superseded it', () => {
  const queue = openQueue(createMemoryFiles());
  queue.put('a', 'old');
  const sentEntries = queue.list();
  queue.put('a', 'new');

  queue.remove(sentEntries);

  expect(listPayloads(queue)).toEqual(['new']);
});

test('an emptied queue leaves no file', () => {
  const files = createMemoryFiles();
  const queue = openQueue(files);
  queue.put('a', 'position');
  queue.remove(queue.list());
  expect(files.list()).toEqual([]);
});

test('a version 1 file opens', () => {
  const files = createMemoryFiles();
  files.write('queue', '\n{"version":1,"operation":"put","key":"a","payload":"F\\u00f6hn"}');
  expect(listPayloads(openQueue(files))).toEqual(['Föhn']);
});
