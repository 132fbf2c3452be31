import type { LostAlert } from '@packhorn/domain/lost/lost-alert';
import { useQuery } from '@/platform/firebase/use-live-data';
import { getOpenAlertsQuery } from './lost-alert-documents';

const NO_ALERTS: LostAlert[] = [];

/** Only the pack may read them, so pass a null `runId` outside it. */
export function useOpenLostAlerts(runId: string | null): LostAlert[] {
  const alerts = useQuery(runId ? getOpenAlertsQuery(runId) : null, { cacheKey: `lost-alerts-${runId}` });
  return alerts.data ?? NO_ALERTS;
}
