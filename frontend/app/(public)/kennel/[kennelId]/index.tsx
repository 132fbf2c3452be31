import { useLocalSearchParams } from 'expo-router';
import { KennelProfile } from '@/features/kennels/KennelProfile';

export default function KennelRoute() {
  const { kennelId } = useLocalSearchParams<{ kennelId: string }>();
  return <KennelProfile kennelId={kennelId} />;
}
