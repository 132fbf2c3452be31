import { type Attendance, attendanceSchema } from '@packhorn/domain/runs/attendance';
import type { Remote } from '@/platform/firebase/remote';
import { useQuery } from '@/platform/firebase/use-live-data';
import { useUserId } from '@/platform/session';

/** The signed-in user's attendance records for one run, conflicts included. */
export function useOwnAttendance(runId: string): Remote<Attendance[]> {
  const userId = useUserId();
  return useQuery(
    {
      collection: 'attendance',
      schema: attendanceSchema,
      where: [
        ['userId', '==', userId],
        ['runId', '==', runId],
      ],
    },
    { cacheKey: `own-attendance-${runId}` },
  );
}
