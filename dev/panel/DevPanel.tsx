import { reloadAppAsync } from 'expo';
import { signInWithEmailAndPassword } from 'firebase/auth';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { Segments } from '@/components/ui/Segments';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { getServices } from '@/platform/services';
import { useStoredValue } from '@/platform/storage/stored-value';
import { useAction } from '@/platform/use-action';
import { isSimulatedOffline, locationMode } from '../client/dev-settings';
import { DEMO_LOGINS, getTestEmail, TEST_PASSWORD } from '../demo';
import { TestCardField } from './TestCardField';

const LOCATION_MODES = [
  { value: 'standing', label: 'Stand' },
  { value: 'walking', label: 'Walk' },
  { value: 'device', label: 'Real GPS' },
] as const;

function selectLocationMode(mode: (typeof LOCATION_MODES)[number]['value']): void {
  // The location service is handed in at start-up, so changing it takes a restart.
  const changesService = (mode === 'device') !== (locationMode.get() === 'device');
  locationMode.set(mode);
  if (changesService) void reloadAppAsync();
}

export function DevPanel({ onClose }: { onClose: () => void }) {
  const signIn = useAction(async (userId: string) => {
    await signInWithEmailAndPassword(getServices().firebase.auth, getTestEmail(userId), TEST_PASSWORD);
    onClose();
  });
  return (
    <Sheet title="Dev panel" onClose={onClose}>
      <Field label="Sign in as" errorMessage={signIn.errorMessage}>
        <ChipRow>
          {DEMO_LOGINS.map(({ id, label }) => (
            <Chip key={id} label={label} onPress={() => signIn.run(id)} />
          ))}
        </ChipRow>
      </Field>
      <Field label="Position" hint="Stand and Walk are simulated on the demo run's trail.">
        <Segments
          options={LOCATION_MODES}
          value={useStoredValue(locationMode)}
          onChange={selectLocationMode}
        />
      </Field>
      <SwitchRow
        title="Offline"
        subtitle="Lasts across a reload."
        value={useStoredValue(isSimulatedOffline)}
        onChange={isSimulatedOffline.set}
      />
      <TestCardField />
    </Sheet>
  );
}
