import type { Attendance } from '@packhorn/domain/runs/attendance';
import type { Run } from '@packhorn/domain/runs/run';
import { randomUUID } from 'node:crypto';

/** A check-in at the run's start time. */
export function buildAttendance(run: Pick<Run, 'id' | 'kennelId' | 'startAt'>, userId: string): Attendance {
  return {
    id: randomUUID(),
    runId: run.id,
    kennelId: run.kennelId,
    userId,
    visitorName: null,
    source: 'checkin',
    checkedBy: null,
    at: run.startAt,
    syncState: 'synced',
  };
}
