import { listingSchema } from '@packhorn/domain/kennels/listing';
import type { Gazetteer } from '@packhorn/domain/places/gazetteer';
import { UserError } from '@packhorn/domain/user-error';
import { z } from 'zod';
import type { Cells, TableRow } from './csv-table';
import { createKennelMatcher } from './kennel-matcher';
import { parseFrequency, parseTime, parseWeekdays, parseYear, removeMissingValueMarker } from './parse-cells';
import { parseLocation } from './parse-location';

const importedListingSchema = listingSchema
  .pick({
    name: true,
    shortName: true,
    city: true,
    region: true,
    country: true,
    lat: true,
    lng: true,
    schedule: true,
    foundedYear: true,
    website: true,
  })
  .extend({
    /** Set when the row has no coordinates, so that `lat` and `lng` are its city's. */
    isCityCenter: z.literal(true).optional(),
  });
export type ImportedListing = z.infer<typeof importedListingSchema>;

const COLUMNS_BY_FIELD: Record<string, string> = { shortName: 'short_name', foundedYear: 'founded' };

function parseListing(gazetteer: Gazetteer, row: TableRow): ImportedListing {
  if (row.shapeError) throw new UserError(row.shapeError);
  const cells = Object.fromEntries(
    Object.entries(row.cells).map(([column, cell]) => [column, removeMissingValueMarker(cell)]),
  ) as Cells;
  const result = importedListingSchema.safeParse({
    name: cells.name,
    shortName: cells.short_name,
    ...parseLocation(gazetteer, cells),
    schedule: {
      weekdays: parseWeekdays(cells.weekday),
      time: parseTime(cells.time),
      frequency: parseFrequency(cells.frequency),
    },
    foundedYear: parseYear(cells.founded),
    website: cells.website,
  });
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = String(issue?.path[0]);
  throw new UserError(`${COLUMNS_BY_FIELD[field] ?? field} is not valid. ${issue?.message}`);
}

/** Returns the listings of the valid rows, and one message for each other row. */
export function parseListings(
  gazetteer: Gazetteer,
  rows: TableRow[],
): { listings: ImportedListing[]; rowErrors: string[] } {
  const listings: ImportedListing[] = [];
  const rowErrors: string[] = [];
  const rowNumbers = createKennelMatcher<number>();
  for (const row of rows) {
    try {
      const listing = parseListing(gazetteer, row);
      const earlierRowNumber = rowNumbers.findKennel(listing);
      if (earlierRowNumber) throw new UserError(`it repeats the kennel of row ${earlierRowNumber}.`);
      rowNumbers.addKennel(listing, row.rowNumber);
      listings.push(listing);
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      rowErrors.push(`Row ${row.rowNumber} (${row.cells.name || 'no name'}): ${error.message}`);
    }
  }
  return { listings, rowErrors };
}
