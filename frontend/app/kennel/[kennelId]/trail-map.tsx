import { useLocalSearchParams } from 'expo-router';
import { KennelLoader } from '@/features/kennels/KennelLoader';
import { TrailMapScreen } from '@/features/kennels/TrailMapScreen';

export default function TrailMapRoute() {
  const { kennelId } = useLocalSearchParams<{ kennelId: string }>();
  return <KennelLoader kennelId={kennelId}>{(kennel) => <TrailMapScreen kennel={kennel} />}</KennelLoader>;
}
