import { useLocalSearchParams } from 'expo-router';
import { GalleryScreen } from '@/features/photos/GalleryScreen';
import { RunLoader } from '@/features/runs/RunLoader';
import { PackGate } from '@/features/share/PackGate';

export default function GalleryRoute() {
  const { runId } = useLocalSearchParams<{ runId: string }>();
  return (
    <RunLoader runId={runId}>
      {(run) => (
        <PackGate run={run} title="Gallery">
          <GalleryScreen run={run} />
        </PackGate>
      )}
    </RunLoader>
  );
}
