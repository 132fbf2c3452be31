import type { Position } from '@packhorn/domain/geo/position';
import { getTimeZoneEndpoint, runDateSchema } from '@packhorn/domain/officers/run-editor';
import { formatTimeZone } from '@packhorn/domain/time/format';
import { getTimestamp } from '@packhorn/domain/time/zoned-time';
import { useCallback } from 'react';
import { Text } from '@/components/ui/Text';
import { callApi } from '@/platform/firebase/call-api';
import { useRequest } from '@/platform/use-request';

interface Props {
  start: Position | null;
  /** Applies while `start` is null. */
  kennelTimeZone: string;
  date: string;
  time: string;
}

/** Names the time zone that the server will give the run. */
export function TimeZoneCaption({ start, kennelTimeZone, date, time }: Props) {
  // The form copies `start` on every edit, so the request depends on its coordinates.
  const lat = start?.lat;
  const lng = start?.lng;
  const loadTimeZone = useCallback(async () => {
    if (lat === undefined || lng === undefined) return kennelTimeZone;
    return callApi(getTimeZoneEndpoint, { lat, lng });
  }, [lat, lng, kennelTimeZone]);
  const timeZone = useRequest(loadTimeZone).data;
  const isDateValid = runDateSchema.safeParse(date).success;
  const label =
    timeZone && isDateValid
      ? formatTimeZone(getTimestamp({ date, time }, timeZone), timeZone)
      : 'Local time at the start';
  return <Text variant="caption">{`${label}. The time zone follows the pin.`}</Text>;
}
