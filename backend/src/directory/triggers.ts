import { idSchema } from '@packhorn/domain/ids';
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

/** All updates contend for one manifest and each holds a shard in memory, so events are handled one at a time. */
const INDEX_TRIGGER_OPTIONS = { retry: true, maxInstances: 1, concurrency: 1 };

type DocumentChange = Change<DocumentSnapshot> | undefined;

function hasChanged(change: DocumentChange, fields: string[]): boolean {
  return fields.some((field) => !isDeepStrictEqual(change?.before.get(field), change?.after.get(field)));
}

/** Undefined when the document has no valid `kennelId`. */
function getKennelId(change: DocumentChange): string | undefined {
  return idSchema.safeParse(change?.after.get('kennelId') ?? change?.before.get('kennelId')).data;
}

/** An event only says which kennel to recompute, so its order and repeats do not matter. */
export function createDirectoryTriggers(getDatabase: () => Firestore) {
  return {
    indexWrittenKennel: onDocumentWritten(
      { document: 'kennels/{kennelId}', ...INDEX_TRIGGER_OPTIONS },
      async ({ data, params }) => {
        // An import rebuilds the index once, after its last write.
        const isImport = data?.after.get('importedAt') !== undefined && hasChanged(data, ['importedAt']);
        if (!isImport && hasChanged(data, INDEXED_KENNEL_FIELDS))
          await indexKennel(getDatabase(), params.kennelId);
      },
    ),
    indexWrittenRun: onDocumentWritten(
      { document: 'runs/{runId}', ...INDEX_TRIGGER_OPTIONS },
      async ({ data }) => {
        const kennelId = getKennelId(data);
        if (kennelId && hasChanged(data, INDEXED_RUN_FIELDS)) await indexKennel(getDatabase(), kennelId);
      },
    ),
    countFollowers: onDocumentWritten(
      { document: 'memberships/{membershipId}', retry: true },
      async ({ data }) => {
        const kennelId = getKennelId(data);
        if (kennelId && hasChanged(data, ['following'])) await updateFollowerCount(getDatabase(), kennelId);
      },
    ),
  };
}
