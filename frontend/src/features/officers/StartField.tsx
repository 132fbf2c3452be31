import type { Position } from '@packhorn/domain/geo/position';
import type { Kennel } from '@packhorn/domain/kennels/kennel';
import { useMemo, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { SceneMap } from '@/components/map/SceneMap';
import { createStartLayer } from '@/components/map/start-layer';
import { Button } from '@/components/ui/Button';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { radii } from '@/theme';
import { StartPicker } from './StartPicker';

const PREVIEW_HEIGHT = 140;
const START_ZOOM = 15;
const KENNEL_ZOOM = 13;

interface Props {
  start: Position | null;
  kennel: Kennel;
  onChange: (start: Position | null) => void;
}

export function StartField({ start, kennel, onChange }: Props) {
  const [isPicking, setIsPicking] = useState(false);
  const { lat, lng } = start ?? kennel;
  const zoom = start ? START_ZOOM : KENNEL_ZOOM;
  const camera = useMemo(() => ({ center: { lat, lng }, zoom }), [lat, lng, zoom]);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPicking(true);
  }

  return (
    <Field label="Start" hint={start ? undefined : 'Without a pin, the run says "Start to be announced".'}>
      {start ? (
        <>
          <SceneMap
            layers={[createStartLayer(start)]}
            camera={camera}
            isInteractive={false}
            style={styles.preview}
          />
          <ChipRow>
            <Chip icon="flag" label="Move the pin" onPress={openPicker} />
            <Chip icon="help-circle" label="To be announced" onPress={() => onChange(null)} />
          </ChipRow>
        </>
      ) : (
        <Button variant="create" icon="flag" label="Pick on the map" onPress={openPicker} />
      )}
      {isPicking && (
        <StartPicker
          initialStart={start}
          camera={camera}
          onPick={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  preview: { height: PREVIEW_HEIGHT, borderRadius: radii.standard },
});
