import type { ReactNode } from 'react';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useStoredValue } from '@/platform/storage/stored-value';
import { storedMapTheme } from './map-preferences';

export function PackMenu({ onClose, children }: { onClose: () => void; children: ReactNode }) {
  const theme = useStoredValue(storedMapTheme);
  return (
    <Sheet title="PackTrack" onClose={onClose}>
      <SwitchRow
        title="Night map"
        subtitle="A dark map that won't dazzle you"
        value={theme === 'night'}
        onChange={(isNight) => storedMapTheme.set(isNight ? 'night' : 'day')}
      />
      {children}
    </Sheet>
  );
}
