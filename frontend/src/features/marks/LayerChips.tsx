import { z } from 'zod';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Field } from '@/components/ui/Field';
import { createStoredValue, useStoredValue } from '@/platform/storage/stored-value';

const LAYER_NAMES = ['lines', 'officialMarks', 'packMarks'] as const;
type LayerName = (typeof LAYER_NAMES)[number];

const LAYER_LABELS: Record<LayerName, string> = {
  lines: 'Trail',
  officialMarks: "Hare's marks",
  packMarks: "Pack's marks",
};

const storedHiddenLayers = createStoredValue<LayerName[]>(
  'hidden-trail-layers',
  z.array(z.enum(LAYER_NAMES)),
  [],
);

export const useHiddenLayers = (): LayerName[] => useStoredValue(storedHiddenLayers);

function toggleLayer(name: LayerName): void {
  const hiddenLayers = storedHiddenLayers.get();
  storedHiddenLayers.set(
    hiddenLayers.includes(name) ? hiddenLayers.filter((other) => other !== name) : [...hiddenLayers, name],
  );
}

export function LayerChips() {
  const hiddenLayers = useHiddenLayers();
  return (
    <Field label="Show on the map" hint={hiddenLayers.length > 0 ? 'Hazards always show.' : undefined}>
      <ChipRow>
        {LAYER_NAMES.map((name) => (
          <Chip
            key={name}
            label={LAYER_LABELS[name]}
            isSelected={!hiddenLayers.includes(name)}
            onPress={() => toggleLayer(name)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}
