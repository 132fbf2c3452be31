import type { Run } from '@packhorn/domain/runs/run';
import { router } from 'expo-router';
import { MenuRow } from '@/components/ui/MenuRow';
import { useUserId } from '@/platform/session';
import { LineRow } from './LineRow';
import { REVEAL_TEXTS } from './reveal-texts';
import { useTrailRecording } from './trail-recording';
import type { TrailView } from './use-visible-trail';

const RECORDING_SUBTITLES = { recording: 'Recording now', paused: 'You have a recording to save' };

interface Props {
  run: Run;
  trail: TrailView;
  /** Runs before another screen opens, so that a sheet can close itself. */
  onNavigate?: () => void;
}

/** The trail's lines with their lengths, and the hares' way to the trail editor. */
export function TrailSummaryRows({ run, trail, onNavigate }: Props) {
  const isHare = run.hareIds.includes(useUserId());
  const { status } = useTrailRecording(run.id);
  const reveal = REVEAL_TEXTS[trail.revealMode];

  function openEditor(): void {
    onNavigate?.();
    router.push(`/run/${run.id}/trail`);
  }

  return (
    <>
      {(isHare || status === 'recording') && (
        <MenuRow
          icon="trail-sign"
          title="Lay the trail"
          subtitle={status === 'none' ? reveal.title : RECORDING_SUBTITLES[status]}
          onPress={openEditor}
        />
      )}
      {trail.access !== 'all' && <MenuRow icon={reveal.icon} title="The trail" subtitle={reveal.title} />}
      {trail.lines.map((line) => (
        <LineRow
          key={line.id}
          line={line}
          detail={trail.access === 'all' ? 'Official trail' : 'Uncovered so far'}
        />
      ))}
    </>
  );
}
