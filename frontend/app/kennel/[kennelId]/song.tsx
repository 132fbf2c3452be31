import { useLocalSearchParams } from 'expo-router';
import { RoleGate } from '@/features/memberships/RoleGate';
import { SongEditorScreen } from '@/features/songs/SongEditorScreen';

export default function SongEditorRoute() {
  const { kennelId, songId } = useLocalSearchParams<{ kennelId: string; songId?: string }>();
  return (
    <RoleGate kennelId={kennelId} requiredRole="songmeister">
      <SongEditorScreen kennelId={kennelId} songId={songId} />
    </RoleGate>
  );
}
