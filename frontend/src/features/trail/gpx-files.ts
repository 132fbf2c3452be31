import { checkGpxSize, type GpxContent, readGpx } from '@packhorn/domain/trail/gpx-reader';
import { formatRunTitle, type Run } from '@packhorn/domain/runs/run';
import type { Track } from '@packhorn/domain/tracking/track';
import { getWallClock } from '@packhorn/domain/time/zoned-time';
import { writeGpx } from '@packhorn/domain/trail/gpx-writer';
import { simplifySegments } from '@packhorn/domain/trail/simplify-segments';
import { decodeSegments } from '@packhorn/domain/trail/segment-codec';
import { UserError } from '@packhorn/domain/user-error';
import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { shareFile } from '@/platform/sharing/share-file';
import type { TrailView } from './use-visible-trail';

/** Resolves to the chosen file's content, simplified, or to null when the user cancels. */
export async function pickGpxFile(): Promise<GpxContent | null> {
  // Phones know no MIME type for GPX, so a filter would grey those files out.
  const asset = (await getDocumentAsync()).assets?.[0];
  if (!asset) return null;
  const file = asset.file ?? new File(asset.uri);
  checkGpxSize(file.size);
  const text = await file.text().catch(() => {
    throw new UserError("This file can't be read as text. Export the trail as GPX, in UTF-8.");
  });

  const content = readGpx(text);
  const segments = simplifySegments(content.segments);
  if (segments.length === 0 && content.waypoints.length === 0) {
    throw new UserError('The track in this GPX file has too few points to make a line.');
  }
  return { ...content, segments };
}

function shareGpx(run: Run, subject: 'trail' | 'track', text: string): Promise<void> {
  const name = `hash-${subject}-${getWallClock(run.startAt, run.tz).date}.gpx`;
  return shareFile({ name, mimeType: 'application/gpx+xml', text });
}

export function exportTrail(run: Run, { lines, groups }: Pick<TrailView, 'lines' | 'groups'>): Promise<void> {
  const tracks = lines.map(({ name, path }) => ({ name, segments: decodeSegments(path) }));
  const waypoints = groups.map(({ anchor: { lat, lng, note }, symbol }) => ({
    lat,
    lng,
    name: symbol.label,
    description: note,
  }));
  return shareGpx(run, 'trail', writeGpx(formatRunTitle(run), tracks, waypoints));
}

export function exportOwnTrack(run: Run, { segments }: Track): Promise<void> {
  const name = formatRunTitle(run);
  return shareGpx(run, 'track', writeGpx(name, [{ name, segments }], []));
}
