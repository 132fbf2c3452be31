import { expect, test } from 'vitest';
import { buildKennel } from '../../../dev/seed/builders';
import { findLikelyDuplicates } from './duplicates';
import { inviteCodeSchema } from './invite';
import { getContactUrl, listingSchema } from './listing';
import { listingFormSchema, toListingFormValues } from './listing-form';

const kennel = buildKennel({ name: 'Imaginary Elk H3', shortName: 'IEH3', foundedYear: 2019 });
const parseForm = (overrides) =>
  listingFormSchema.safeParse({ ...toListingFormValues(kennel), ...overrides });

test('an unchanged form gives back the listing', () => {
  expect(parseForm({}).data).toEqual(listingSchema.parse(kennel));
});

test("the fee is read in the form's currency", () => {
  expect(parseForm({ fee: '500', currency: 'jpy' }).data).toMatchObject({ feeMinor: 500, currency: 'JPY' });
});

test('a website without a scheme gets https', () => {
  expect(parseForm({ website: ' example.org/h3 ' }).data.website).toBe('https://example.org/h3');
});

test.each([
  ['name', ' ', "Enter the kennel's name"],
  ['location', null, 'Choose where'],
  ['fee', '1,500', 'Enter an amount'],
  ['foundedYear', '19x9', 'Enter a year'],
  ['website', 'javascript:alert(1)', 'Enter a web address'],
])('%s %j is refused at that field', (field, value, message) => {
  expect(parseForm({ [field]: value }).error.issues).toMatchObject([
    { path: [field], message: expect.stringContaining(message) },
  ]);
});

test.each(['The Imaginary Elk Hash House Harriers', 'imaginery elk hash', 'IEHHH'])(
  '"%s" nearby is a likely duplicate',
  (name) => {
    expect(findLikelyDuplicates(buildKennel({ name }), [kennel])).toEqual([kennel]);
  },
);

test('another kennel of the same city is not a duplicate', () => {
  expect(findLikelyDuplicates(buildKennel({ name: 'Imaginary Elk Full Moon H3' }), [kennel])).toEqual([]);
});

test('a namesake far away is not a duplicate', () => {
  expect(findLikelyDuplicates({ ...kennel, lat: 10 }, [kennel])).toEqual([]);
});

test.each([
  ' abcd-efgh-2345 ',
  'https://packhorn.test/invite/ABCDEFGH2345?from=chat',
  'Join us: packhorn://invite/ABCDEFGH2345.',
])('the invite code is read from %j', (text) => expect(inviteCodeSchema.parse(text)).toBe('ABCDEFGH2345'));

test.each([
  ['elk@packhorn.test', 'mailto:elk@packhorn.test'],
  ['+44 (0)20 7946 0000', 'tel:+442079460000'],
  ['Ask at the bar', null],
])('the contact "%s" opens %s', (contact, url) => expect(getContactUrl(contact)).toBe(url));
