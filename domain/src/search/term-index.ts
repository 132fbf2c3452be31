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

/** Terms must not contain control characters or U+FFFF; `splitWords` removes both. */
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

/** Consecutive lines of an index, by character offset. */
interface IndexRange {
  index: TermIndex;
  start: number;
  end: number;
}

/** A term, and the range that holds it if it is indexed. */
type Lookup = [term: string, range: IndexRange];

/** Returns the offset of the first line whose term is not less than `term`. */
function findLowerBound({ index, start, end }: IndexRange, term: string): number {
  let low = start;
  let high = end;
  while (low < high) {
    const lineStart = index.lastIndexOf('\n', Math.floor((low + high) / 2) - 1) + 1;
    const termEnd = index.indexOf('\t', lineStart);
    if (index.slice(lineStart, termEnd) < term) low = index.indexOf('\n', termEnd) + 1;
    else high = lineStart;
  }
  return low;
}

/** The lines whose term starts with `term`, or equals it when `isWholeTerm`. */
function narrowRange(range: IndexRange, term: string, isWholeTerm = false): IndexRange {
  const { index } = range;
  const start = findLowerBound(range, term);
  if (!index.startsWith(isWholeTerm ? `${term}\t` : term, start)) return { index, start, end: start };
  if (isWholeTerm) return { index, start, end: index.indexOf('\n', start) + 1 };
  return { index, start, end: findLowerBound({ index, start, end: range.end }, `${term}\uffff`) };
}

function appendPostings(postings: number[], { index, start, end }: IndexRange): void {
  let offset = start;
  while (offset < end) {
    const lineEnd = index.indexOf('\n', offset);
    for (const encodedPosting of index.slice(index.indexOf('\t', offset) + 1, lineEnd).split(','))
      postings.push(parseInt(encodedPosting, POSTING_RADIX));
    offset = lineEnd + 1;
  }
}

/** Splits the terms that start with `prefix` by their next character, within one Unicode page. */
function listBranches(range: IndexRange, prefix: string, page: number): Lookup[] {
  const branches: Lookup[] = [];
  const { index } = range;
  const end = findLowerBound(range, prefix + String.fromCharCode((page + 1) * PAGE_SIZE));
  let start = findLowerBound(range, prefix + String.fromCharCode(page * PAGE_SIZE));
  while (start < end) {
    const branchPrefix = index.slice(start, start + prefix.length + 1);
    const branchEnd = findLowerBound({ index, start, end }, `${branchPrefix}\uffff`);
    branches.push([branchPrefix, { index, start, end: branchEnd }]);
    start = branchEnd;
  }
  return branches;
}

/** Doubling the wrong letter, as in "cincinatti", is two edits but one mistake. */
function listMovedDoubles(term: string): string[] {
  return [...term.matchAll(/(.)\1/g)].flatMap(({ index }) => {
    const single = term.slice(0, index) + term.slice(index + 1);
    return single.split('').map((_, position) => single.slice(0, position + 1) + single.slice(position));
  });
}

/**
 * Lists the strings one deletion, transposition, substitution or insertion from `term`. It walks the index like a
 * trie, and stops where no term starts with the unedited head.
 */
function listCorrections(wholeRange: IndexRange, term: string): Lookup[] {
  // A mistyped letter is from the same alphabet as the rest.
  const page = Math.floor(term.charCodeAt(0) / PAGE_SIZE);
  const corrections = new Map(listMovedDoubles(term).map((correction) => [correction, wholeRange]));
  let range = wholeRange;
  for (let position = 0; position <= term.length && range.start < range.end; position++) {
    const head = term.slice(0, position);
    const tail = term.slice(position);
    corrections.set(head + tail.slice(1), range);
    corrections.set(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2), range);
    for (const [branchPrefix, branchRange] of listBranches(range, head, page)) {
      corrections.set(branchPrefix + tail.slice(1), branchRange);
      corrections.set(branchPrefix + tail, branchRange);
    }
    range = narrowRange(range, head + tail.charAt(0));
  }
  corrections.delete(term);
  return [...corrections];
}

/** The result may repeat a posting. Prefix matches include exact ones. */
export function findPostings(index: TermIndex, term: string, matchKind: MatchKind): number[] {
  if (term.length < MIN_TERM_LENGTHS[matchKind]) return [];
  const wholeRange = { index, start: 0, end: index.length };
  const isCorrected = matchKind === 'typo' || matchKind === 'typoPrefix';
  const isWholeTerm = matchKind === 'exact' || matchKind === 'typo';
  const lookups: Lookup[] = isCorrected ? listCorrections(wholeRange, term) : [[term, wholeRange]];
  const postings: number[] = [];
  for (const [lookupTerm, range] of lookups)
    appendPostings(postings, narrowRange(range, lookupTerm, isWholeTerm));
  return postings;
}
