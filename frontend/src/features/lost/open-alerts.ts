import { type LostAlert, lostAlertSchema } from '@packhorn/domain/lost/lost-alert';
import type { QuerySpec } from '@/platform/firebase/query-spec';
import { useQuery } from '@/platform/firebase/use-live-data';

const NO_ALERTS: LostAlert[] = [];

export function getOpenAlertsQuery(runId: string): QuerySpec<LostAlert> {
  return {
    collection: `runs/${runId}/lostAlerts`,
    schema: lostAlertSchema,
    where: [['resolved', '==', false]],
  };
}

/** Only the pack may read them, so pass a null `runId` outside it. */
export function useOpenLostAlerts(runId: string | null): LostAlert[] {
  const alerts = useQuery(runId ? getOpenAlertsQuery(runId) : null, { cacheKey: `lost-alerts-${runId}` });
  return alerts.data ?? NO_ALERTS;
}
