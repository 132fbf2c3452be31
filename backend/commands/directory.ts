import { loadGazetteer } from '@packhorn/domain/places/load-gazetteer';
import { UserError } from '@packhorn/domain/user-error';
import type { Firestore } from 'firebase-admin/firestore';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { rebuildIndex } from '../src/directory/directory-index';
import { connectToFirestore } from './directory/connect';
import { readTable } from './directory/csv-table';
import { importListings } from './directory/import-listings';
import { parseListings } from './directory/parse-listings';
import { removeListing } from './directory/remove-listing';
import { approveClaim, listClaims, rejectClaim } from './directory/review-claims';
import { dismissReport, listReports, removeReportedContent } from './directory/review-reports';

const USAGE = `Usage: npm run directory -- COMMAND --project ID [--emulator HOST:PORT]

  import FILE [--dry-run]      Add or update unclaimed listings from a CSV file. A dry run needs no project.
  claims                       List open claims.
  approve CLAIM_ID             Make the claimant the kennel's admin.
  reject CLAIM_ID              Close a claim.
  reports                      List open reports of listings, messages and photos.
  dismiss REPORT_ID            Close a report.
  take-down REPORT_ID          Delete the reported message or photo.
  remove KENNEL_ID [--force]   Remove a listing. A claimed kennel needs --force.
  reindex                      Rebuild the directory index.`;

const OPTIONS = {
  project: { type: 'string' },
  emulator: { type: 'string' },
  'dry-run': { type: 'boolean', default: false },
  force: { type: 'boolean', default: false },
} as const;

const printJson = (data: unknown) => console.log(JSON.stringify(data, null, 2));

function parseCommandLine() {
  try {
    return parseArgs({ options: OPTIONS, allowPositionals: true });
  } catch {
    throw new UserError(USAGE);
  }
}

/** Valid rows are imported even when others are not; the exit code then is 1. */
async function runImport(file: string, connectDatabase: (() => Firestore) | null): Promise<void> {
  // npm runs scripts in the repository's root; a relative path is meant from where the operator stands.
  const rows = readTable(path.resolve(process.env.INIT_CWD ?? '.', file));
  const { listings, rowErrors } = parseListings(loadGazetteer(), rows);
  for (const message of rowErrors) console.error(message);
  if (rowErrors.length > 0) process.exitCode = 1;
  printJson(
    connectDatabase
      ? { ...(await importListings(connectDatabase(), listings)), invalid: rowErrors.length }
      : listings,
  );
}

async function runDirectoryCommand(): Promise<void> {
  const { values, positionals } = parseCommandLine();
  const [command, argument, ...extraArguments] = positionals;
  const connectDatabase = () =>
    connectToFirestore(values.project, values.emulator ?? process.env.FIRESTORE_EMULATOR_HOST);
  if (extraArguments.length > 0 || (values['dry-run'] && command !== 'import')) throw new UserError(USAGE);

  if (command === 'claims') return printJson(await listClaims(connectDatabase()));
  if (command === 'reports') return printJson(await listReports(connectDatabase()));
  if (command === 'reindex') return rebuildIndex(connectDatabase());
  if (!argument) throw new UserError(USAGE);
  if (command === 'import') return runImport(argument, values['dry-run'] ? null : connectDatabase);
  if (argument.includes('/')) throw new UserError(`"${argument}" is not an id.`);
  if (command === 'approve') return approveClaim(connectDatabase(), argument);
  if (command === 'reject') return rejectClaim(connectDatabase(), argument);
  if (command === 'dismiss') return dismissReport(connectDatabase(), argument);
  if (command === 'take-down') return removeReportedContent(connectDatabase(), argument);
  if (command === 'remove') return removeListing(connectDatabase(), argument, { isForced: values.force });
  throw new UserError(USAGE);
}

runDirectoryCommand().catch((error: unknown) => {
  console.error(error instanceof UserError ? error.message : error);
  process.exitCode = 1;
});
