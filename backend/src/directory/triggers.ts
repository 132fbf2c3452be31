import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { type Change, onDocumentWritten } from 'firebase-functions/firestore';
import { isDeepStrictEqual } from 'node:util';
import { indexKennel } from './directory-index';
import { updateFollowerCount } from './follower-count';

const INDEXED_KENNEL_FIELDS = [
  'name',
  'shortName',
  'city',
  'region',
  'country',
  'lat',
  'lng',
  'tz',
  'schedule',
];
const INDEXED_RUN_FIELDS = [
  'title',
  'number',
  'startAt',
  'tz',
  'start',
  'startedAt',
  'finishedAt',
  'cancelledAt',
];

type DocumentChange = Change<DocumentSnapshot> | undefined;

function hasChanged(change: DocumentChange, fields: string[]): boolean {
  return fields.some((field) => !isDeepStrictEqual(change?.before.get(field), change?.after.get(field)));
}

function getKennelId(change: DocumentChange): string {
  return change?.after.get('kennelId') ?? change?.before.get('kennelId');
}

/** An event only says which kennel to recompute, so its order and repeats do not matter. */
export function createDirectoryTriggers(getDatabase: () => Firestore) {
  return {
    indexWrittenKennel: onDocumentWritten(
      { document: 'kennels/{kennelId}', retry: true },
      async ({ data, params }) => {
        // An import rebuilds the index once, after its last write.
        const isImport = data?.after.get('importedAt') !== undefined && hasChanged(data, ['importedAt']);
        if (!isImport && hasChanged(data, INDEXED_KENNEL_FIELDS))
          await indexKennel(getDatabase(), params.kennelId);
      },
    ),
    indexWrittenRun: onDocumentWritten({ document: 'runs/{runId}', retry: true }, async ({ data }) => {
      if (hasChanged(data, INDEXED_RUN_FIELDS)) await indexKennel(getDatabase(), getKennelId(data));
    }),
    countFollowers: onDocumentWritten(
      { document: 'memberships/{membershipId}', retry: true },
      async ({ data }) => {
        if (hasChanged(data, ['following'])) await updateFollowerCount(getDatabase(), getKennelId(data));
      },
    ),
  };
}
