import { SECOND_MS } from '@packhorn/domain/constants';
import {
  EMPTY_PACK_VIEW,
  encodePackView,
  getPackDocumentPath,
  isPackDocumentStale,
  type PackDocument,
  packDocumentSchema,
} from '@packhorn/domain/tracking/pack-document';
import {
  type DocumentSnapshot,
  type Firestore,
  GrpcStatus,
  type WriteResult,
} from 'firebase-admin/firestore';
import { parseDocument, readDocument } from '../platform/documents';

const LEASE_DURATION_MS = 15 * SECOND_MS;
const CONFLICT_CODES: unknown[] = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

export interface PackLease {
  /** Writes the document and renews the lease. Resolves to false when another invocation has taken over. */
  publish(runners: string): Promise<boolean>;
  /** Deletes the document, unless another invocation has taken over. */
  release(): Promise<void>;
}

/** Resolves to null when the write's precondition fails. */
async function ignoreConflict(write: Promise<WriteResult>): Promise<WriteResult | null> {
  try {
    return await write;
  } catch (error) {
    if (error instanceof Error && 'code' in error && CONFLICT_CODES.includes(error.code)) return null;
    throw error;
  }
}

export function isLeaseAvailable(snapshot: DocumentSnapshot, now: number): boolean {
  return (parseDocument(snapshot, packDocumentSchema)?.leaseExpiresAt ?? 0) <= now;
}

/**
 * Takes the lease unless the document has changed since `snapshot`. Each later write is conditional on the
 * previous one's update time, so a replaced holder cannot overwrite its successor. The lease is not renewed
 * beyond `handOverAt`, which lets the next invocation take over while this one is still publishing.
 */
export async function acquireLease(
  snapshot: DocumentSnapshot,
  handOverAt: number,
): Promise<PackLease | null> {
  const { ref, updateTime } = snapshot;
  const getExpiryTime = () => Math.min(Date.now() + LEASE_DURATION_MS, handOverAt);
  const emptyDocument: PackDocument = {
    leaseExpiresAt: getExpiryTime(),
    publishedAt: 0,
    runners: encodePackView(EMPTY_PACK_VIEW),
  };
  const acquisition = await ignoreConflict(
    updateTime
      ? ref.update({ leaseExpiresAt: getExpiryTime() }, { lastUpdateTime: updateTime })
      : ref.create(emptyDocument),
  );
  if (!acquisition) return null;

  let lastUpdateTime = acquisition.writeTime;
  return {
    async publish(runners) {
      const document: PackDocument = { leaseExpiresAt: getExpiryTime(), publishedAt: Date.now(), runners };
      const result = await ignoreConflict(ref.update(document, { lastUpdateTime }));
      if (result) lastUpdateTime = result.writeTime;
      return result !== null;
    },
    async release() {
      await ignoreConflict(ref.delete({ lastUpdateTime }));
    },
  };
}

/** Removes the positions that a crashed publisher left behind. A running publisher updates them itself. */
export async function deleteStalePackDocument(db: Firestore, runId: string): Promise<void> {
  const reference = db.doc(getPackDocumentPath(runId));
  const document = await readDocument(reference, packDocumentSchema);
  if (document && isPackDocumentStale(document, Date.now())) await reference.delete();
}
