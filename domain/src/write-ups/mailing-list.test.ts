import { expect, test } from 'vitest';
import { mailingListTextSchema, parseMailingList } from './mailing-list';

test.each([
  ['one a line', 'ann@example.com\nbob@example.org'],
  ['commas', 'ann@example.com,bob@example.org,'],
  ['mixed case and a duplicate', 'Ann@Example.com; BOB@example.org; ann@example.com'],
  ['a mail header', '"Smith, Ann" <ann@example.com>, b.jones <bob@example.org>'],
  ['quotes and mailto', "'ann@example.com' mailto:bob@example.org."],
  [
    'a spreadsheet with a title',
    'Members 2027\r\n\r\nName\tEmail\r\nAnn\tann@example.com\r\n\t\r\nBob\tbob@example.org\r\n',
  ],
])('reads a list with %s', (_name, text) => {
  expect(parseMailingList(text)).toEqual(['ann@example.com', 'bob@example.org']);
});

test.each([
  ['ann@example.com\nbob@example', 'Line 2: "bob@example"'],
  ['ann@example.com\nbob at example', 'Line 2: "bob at example"'],
  ['bob.example.org\nann@example.com', 'Line 1: "bob.example.org"'],
  ['everyone', 'no email address'],
])('refuses %j and names the cause', (text, expected) => {
  expect(mailingListTextSchema.safeParse(text).error.issues[0].message).toContain(expected);
});

test('blank text is an empty list', () => {
  expect(parseMailingList(' \n')).toEqual([]);
});

test('refuses 1,001 addresses', () => {
  const text = Array.from({ length: 1_001 }, (_, index) => `hasher${index}@example.com`).join('\n');
  expect(() => parseMailingList(text)).toThrow('at most 1,000 addresses');
});
