import { useLocalSearchParams } from 'expo-router';
import { RoleGate } from '@/features/memberships/RoleGate';
import { SymbolEditorScreen } from '@/features/symbols/SymbolEditorScreen';

export default function SymbolEditorRoute() {
  const { kennelId, symbolId } = useLocalSearchParams<{ kennelId: string; symbolId: string }>();
  return (
    <RoleGate kennelId={kennelId} requiredRole="admin">
      <SymbolEditorScreen kennelId={kennelId} symbolId={symbolId} />
    </RoleGate>
  );
}
