import { useLocalSearchParams } from 'expo-router';
import { AcceptInviteScreen } from '@/features/kennels/AcceptInviteScreen';

export default function InviteRoute() {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <AcceptInviteScreen key={code} code={code} />;
}
