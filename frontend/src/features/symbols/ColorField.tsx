import { CHALK_COLORS, type ChalkColor } from '@packhorn/domain/symbols/symbol';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { radii, sizes, space } from '@/theme';
import { CHALK_COLOR_VALUES } from './chalk-colors';

export function ColorField({
  value,
  onChange,
}: {
  value: ChalkColor;
  onChange: (color: ChalkColor) => void;
}) {
  return (
    <Field label="Colour">
      <View role="radiogroup" aria-label="Colour" style={styles.grid}>
        {CHALK_COLORS.map((color) => (
          <Touchable
            key={color}
            role="radio"
            aria-label={color}
            aria-checked={color === value}
            onPress={() => onChange(color)}
            style={styles.target}
          >
            <View style={[styles.swatch, { backgroundColor: CHALK_COLOR_VALUES[color] }]}>
              {color === value && <Icon name="checkmark" color="textOnBright" />}
            </View>
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -space.xs },
  target: { width: '25%', height: sizes.target, paddingHorizontal: space.xs, paddingVertical: space.sm },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radii.segment },
});
