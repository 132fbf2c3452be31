import {
  formatCalendarFile,
  getAppleDirectionsUrl,
  getDirectionsUrl,
} from '@packhorn/domain/explore/run-travel';
import type { Position } from '@packhorn/domain/geo/position';
import { formatRunStart, type Run } from '@packhorn/domain/runs/run';
import { acceptsRsvps } from '@packhorn/domain/runs/run-status';
import { getWallClock } from '@packhorn/domain/time/zoned-time';
import { Linking, Platform } from 'react-native';
import { ErrorText } from '@/components/ui/ErrorText';
import { MenuRow } from '@/components/ui/MenuRow';
import { useNow } from '@/platform/clock';
import { shareFile } from '@/platform/sharing/share-file';
import { useAction } from '@/platform/use-action';
import { useKennel } from '../kennels/use-kennels';

export function RunTravelRows({ run }: { run: Run }) {
  const now = useNow();
  const kennel = useKennel(run.kennelId).data;
  const openDirections = useAction((start: Position) =>
    Linking.openURL(Platform.OS === 'ios' ? getAppleDirectionsUrl(start) : getDirectionsUrl(start)),
  );
  const shareCalendarFile = useAction(() =>
    shareFile({
      name: `run-${getWallClock(run.startAt, run.tz).date}.ics`,
      mimeType: 'text/calendar',
      text: formatCalendarFile(run, kennel?.name, now),
    }),
  );

  const { start } = run;
  if (!acceptsRsvps(run, now)) return null;
  return (
    <>
      {start && (
        <MenuRow
          icon="car"
          title="Directions"
          subtitle={formatRunStart(run)}
          onPress={() => openDirections.run(start)}
        />
      )}
      <MenuRow
        icon="calendar"
        title="Add to calendar"
        subtitle="As a calendar file"
        onPress={shareCalendarFile.run}
      />
      <ErrorText message={openDirections.errorMessage ?? shareCalendarFile.errorMessage} />
    </>
  );
}
