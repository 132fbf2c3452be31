import { useLocalSearchParams } from 'expo-router';
import { KennelScreen } from '@/features/kennels/KennelScreen';
import { KennelLoader } from '@/features/kennels/KennelLoader';

export default function KennelRoute() {
  const { kennelId } = useLocalSearchParams<{ kennelId: string }>();
  return <KennelLoader kennelId={kennelId}>{(kennel) => <KennelScreen kennel={kennel} />}</KennelLoader>;
}
