import { z } from 'zod';
import { formatCount } from '../text/count';
import { UserError } from '../user-error';
import { emailSchema } from '../users/credentials';

export const MAX_MAILING_LIST_SIZE = 1_000;
const ADDRESS_MAX_LENGTH = 254;
const TEXT_MAX_LENGTH = 300_000;
const LIMIT_MESSAGE = `A mailing list holds at most ${formatAddressCount(MAX_MAILING_LIST_SIZE)}.`;

const SEPARATOR_PATTERN = /[\s,;:|<>()[\]"“”]+/;
/** A word such as "ann.example.com" is an address that lost its "@", not a name. */
const MISTYPED_ADDRESS_PATTERN = /\w\.\w.*\.[a-z]{2,}$|\.(com|net|org)$/i;

const addressSchema = z.string().max(ADDRESS_MAX_LENGTH).pipe(emailSchema);

export const mailingListSchema = z
  .array(addressSchema)
  .max(MAX_MAILING_LIST_SIZE, LIMIT_MESSAGE)
  .transform((addresses) => [...new Set(addresses)]);

export function formatAddressCount(count: number): string {
  return formatCount(count, 'address', 'addresses');
}

function createLineError(lineNumber: number, text: string): UserError {
  return new UserError(`Line ${lineNumber}: "${text.slice(0, 60)}" isn't an email address.`);
}

function isAddressCandidate(word: string): boolean {
  return word.includes('@') || word.length > ADDRESS_MAX_LENGTH || MISTYPED_ADDRESS_PATTERN.test(word);
}

function parseAddress(word: string, lineNumber: number): string {
  const { data: address } = addressSchema.safeParse(word.replace(/^['‘]|['’.]$/g, ''));
  if (!address) throw createLineError(lineNumber, word);
  return address;
}

/**
 * Reads the distinct addresses in text pasted from a mail client or a spreadsheet.
 * Names beside an address, empty rows and title rows are skipped; anything else throws a `UserError`.
 */
export function parseMailingList(text: string): string[] {
  if (text.length > TEXT_MAX_LENGTH) throw new UserError(LIMIT_MESSAGE);
  const addresses = new Set<string>();
  for (const [index, line] of text.split(/\r\n|\r|\n/).entries()) {
    const words = line.split(SEPARATOR_PATTERN).filter(Boolean);
    const candidates = words.filter(isAddressCandidate);
    const isTitleRow = addresses.size === 0;
    if (words.length > 0 && candidates.length === 0 && !isTitleRow) {
      throw createLineError(index + 1, words.join(' '));
    }
    for (const candidate of candidates) addresses.add(parseAddress(candidate, index + 1));
  }
  if (addresses.size === 0 && text.trim() !== '') throw new UserError("There's no email address here.");
  if (addresses.size > MAX_MAILING_LIST_SIZE) throw new UserError(LIMIT_MESSAGE);
  return [...addresses];
}

export const mailingListTextSchema = z.string().transform((text, context) => {
  try {
    return parseMailingList(text);
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    context.addIssue(error.message);
    return z.NEVER;
  }
});
