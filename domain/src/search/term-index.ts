/**
 * A sorted dictionary held in one string, one `term<TAB>postings` line a term. Lookups bisect the string
 * itself, so a prebuilt index is ready as soon as it is loaded. A posting is an integer that the caller defines.
 */
export type TermIndex = string;

export type MatchKind = 'exact' | 'prefix' | 'typo' | 'typoPrefix';

const POSTING_RADIX = 36;
const PAGE_SIZE = 256;
/** Shorter terms are one edit away from too many others. */
const MIN_TERM_LENGTHS: Record<MatchKind, number> = { exact: 1, prefix: 1, typo: 4, typoPrefix: 5 };

/** Terms must not contain tabs or line breaks. */
export function buildTermIndex(entries: Iterable<readonly [term: string, posting: number]>): TermIndex {
  const postingsByTerm = new Map<string, string>();
  for (const [term, posting] of entries) {
    const postings = postingsByTerm.get(term);
    const encodedPosting = posting.toString(POSTING_RADIX);
    postingsByTerm.set(term, postings ? `${postings},${encodedPosting}` : encodedPosting);
  }
  postingsByTerm.delete('');
  return [...postingsByTerm.keys()]
    .sort()
    .map((term) => `${term}\t${postingsByTerm.get(term)}\n`)
    .join('');
}

/** Returns the offset of the first line whose term is not less than `term`. */
function findLowerBound(index: TermIndex, term: string): number {
  let low = 0;
  let high = index.length;
  while (low < high) {
    const lineStart = index.lastIndexOf('\n', Math.floor((low + high) / 2) - 1) + 1;
    const termEnd = index.indexOf('\t', lineStart);
    if (index.slice(lineStart, termEnd) < term) low = index.indexOf('\n', termEnd) + 1;
    else high = lineStart;
  }
  return low;
}

function readPostings(index: TermIndex, linePrefixes: Iterable<string>): number[] {
  const postings: number[] = [];
  for (const linePrefix of linePrefixes) {
    let offset = findLowerBound(index, linePrefix.replace('\t', ''));
    while (index.startsWith(linePrefix, offset)) {
      const lineEnd = index.indexOf('\n', offset);
      for (const encodedPosting of index.slice(index.indexOf('\t', offset) + 1, lineEnd).split(','))
        postings.push(parseInt(encodedPosting, POSTING_RADIX));
      offset = lineEnd + 1;
    }
  }
  return postings;
}

/** Lists the characters of one Unicode page that follow `prefix` in some term. */
function listNextCharacters(index: TermIndex, prefix: string, page: number): string[] {
  const characters: string[] = [];
  const endOffset = findLowerBound(index, prefix + String.fromCharCode((page + 1) * PAGE_SIZE));
  let offset = findLowerBound(index, prefix + String.fromCharCode(page * PAGE_SIZE));
  while (offset < endOffset) {
    const character = index.charAt(offset + prefix.length);
    characters.push(character);
    offset = findLowerBound(index, prefix + String.fromCharCode(character.charCodeAt(0) + 1));
  }
  return characters;
}

/** Doubling the wrong letter, as in "cincinatti", is two edits but one mistake. */
function listMovedDoubles(term: string): string[] {
  return [...term.matchAll(/(.)\1/g)].flatMap(({ index }) => {
    const single = term.slice(0, index) + term.slice(index + 1);
    return single.split('').map((_, position) => single.slice(0, position + 1) + single.slice(position));
  });
}

/** Lists the strings one deletion, transposition, substitution or insertion from `term` that could be indexed. */
function listCorrections(index: TermIndex, term: string): string[] {
  // A mistyped letter is from the same alphabet as the rest.
  const page = Math.floor(term.charCodeAt(0) / PAGE_SIZE);
  const corrections = new Set(listMovedDoubles(term));
  for (let position = 0; position <= term.length; position++) {
    const head = term.slice(0, position);
    const tail = term.slice(position);
    corrections.add(head + tail.slice(1));
    corrections.add(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const character of listNextCharacters(index, head, page)) {
      corrections.add(head + character + tail.slice(1));
      corrections.add(head + character + tail);
    }
  }
  corrections.delete(term);
  return [...corrections];
}

/** The result may repeat a posting. Prefix matches include exact ones. */
export function findPostings(index: TermIndex, term: string, matchKind: MatchKind): number[] {
  if (term.length < MIN_TERM_LENGTHS[matchKind]) return [];
  const terms = matchKind === 'typo' || matchKind === 'typoPrefix' ? listCorrections(index, term) : [term];
  const isWholeTerm = matchKind === 'exact' || matchKind === 'typo';
  return readPostings(index, isWholeTerm ? terms.map((wholeTerm) => `${wholeTerm}\t`) : terms);
}
