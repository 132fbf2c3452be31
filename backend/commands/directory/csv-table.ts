import { splitWords } from '@packhorn/domain/search/words';
import { UserError } from '@packhorn/domain/user-error';
import { readFileSync, statSync } from 'node:fs';
import { stripVTControlCharacters } from 'node:util';
import Papa from 'papaparse';

export const MAX_IMPORT_ROWS = 50_000;
const MAX_FILE_BYTES = 50_000_000;
const MAX_TITLE_ROWS = 20;
const DELIMITERS = [',', ';', '\t', '|'];

/** Headings are compared without case, spaces or punctuation. */
const HEADINGS = {
  name: ['name', 'kennel', 'kennelname'],
  short_name: ['shortname', 'abbreviation'],
  city: ['city', 'town'],
  region: ['region', 'state', 'province', 'county'],
  country: ['country', 'countrycode'],
  lat: ['lat', 'latitude'],
  lng: ['lng', 'lon', 'long', 'longitude'],
  weekday: ['weekday', 'weekdays', 'day', 'days'],
  time: ['time', 'starttime'],
  frequency: ['frequency'],
  founded: ['founded', 'foundedyear', 'yearfounded'],
  website: ['website', 'url'],
};
export type Column = keyof typeof HEADINGS;
export type Cells = Record<Column, string>;
const COLUMNS = Object.keys(HEADINGS) as Column[];

export interface TableRow {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  cells: Cells;
  /** Set when the row's cells do not line up with the header's. */
  shapeError?: string;
}

function findColumn(heading: string): Column | undefined {
  const key = splitWords(heading).join('');
  return COLUMNS.find((column) => HEADINGS[column].includes(key));
}

function isHeader(row: string[]): boolean {
  const columns = row.map(findColumn);
  return columns.includes('name') && columns.includes('country');
}

/** Papa Parse's own guess is misled by title rows, so the delimiter is the one that reveals the header. */
function findHeader(text: string): { delimiter: string; headerIndex: number } {
  for (const delimiter of DELIMITERS) {
    const headerIndex = Papa.parse<string[]>(text, { delimiter, preview: MAX_TITLE_ROWS }).data.findIndex(
      isHeader,
    );
    if (headerIndex >= 0) return { delimiter, headerIndex };
  }
  throw new UserError(`No header with the columns "name" and "country" in the first ${MAX_TITLE_ROWS} rows.`);
}

function readColumns(header: string[]): (Column | undefined)[] {
  const columns = header.map(findColumn);
  const repeated = columns.find((column, index) => column && columns.indexOf(column) !== index);
  if (repeated)
    throw new UserError(`The header has more than one column for "${repeated}". Rename or delete one.`);
  return columns;
}

const cleanCell = (cell: string) =>
  stripVTControlCharacters(cell)
    .normalize()
    .replace(/[\s\p{Control}\u200b]+/gu, ' ')
    .trim();

/** A row of dashes, a code fence and the like. */
const isEmptyRow = (values: string[]) => !/[\p{Letter}\p{Number}]/u.test(values.join(''));

/** The word "Total" and nothing else but numbers. */
const isTotalRow = (values: string[]) => /^\P{Letter}*(grand )?totals?\P{Letter}*$/iu.test(values.join(' '));

/** Skips title rows, empty rows, totals and repeats of the header. */
export function parseTable(fileText: string): TableRow[] {
  const text = fileText.replace(/\r\n?/g, '\n');
  const { delimiter, headerIndex } = findHeader(text);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter, transform: cleanCell });
  const [quoteError] = errors;
  if (quoteError) throw new UserError(`Row ${(quoteError.row ?? 0) + 1}: ${quoteError.message}.`);

  const header = data[headerIndex] ?? [];
  const columns = readColumns(header);
  const rows = data
    .map((values, index) => ({ values, rowNumber: index + 1 }))
    .slice(headerIndex + 1)
    .filter(({ values }) => !isEmptyRow(values) && !isTotalRow(values) && values.join() !== header.join());
  if (rows.length > MAX_IMPORT_ROWS)
    throw new UserError(`The file has ${rows.length} rows; the limit is ${MAX_IMPORT_ROWS}.`);

  return rows.map(({ values, rowNumber }) => ({
    rowNumber,
    cells: Object.fromEntries(
      COLUMNS.map((column) => [column, values[columns.indexOf(column)] ?? '']),
    ) as Cells,
    shapeError: values.slice(header.length).some(Boolean)
      ? `it has more cells than the header. Put quotes around a value that contains ${JSON.stringify(delimiter)}.`
      : undefined,
  }));
}

export function readTable(file: string): TableRow[] {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new UserError(`No such file: ${file}`);
  if (stats.size > MAX_FILE_BYTES)
    throw new UserError(`${file} is over the limit of ${MAX_FILE_BYTES / 1e6} MB.`);
  const text = readFileSync(file, 'utf8');
  // UTF-16 without a byte-order mark decodes as letters between NULs.
  if (/\ufffd|\0\w\0/.test(text)) throw new UserError(`${file} is not UTF-8 text. Save it as "CSV UTF-8".`);
  return parseTable(text);
}
