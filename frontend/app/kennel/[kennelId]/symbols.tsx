import { useLocalSearchParams } from 'expo-router';
import { RoleGate } from '@/features/memberships/RoleGate';
import { SymbolsScreen } from '@/features/symbols/SymbolsScreen';

export default function SymbolsRoute() {
  const { kennelId } = useLocalSearchParams<{ kennelId: string }>();
  return (
    <RoleGate kennelId={kennelId} requiredRole="admin">
      <SymbolsScreen kennelId={kennelId} />
    </RoleGate>
  );
}
