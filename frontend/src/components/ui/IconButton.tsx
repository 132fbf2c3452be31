import { StyleSheet } from 'react-native';
import { palette, type PaletteColor, radii, sizes } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'onPress'> {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: PaletteColor;
  /** `map` is an opaque round control; `floating` is the same in the action colour. */
  variant?: 'plain' | 'map' | 'floating';
}

export function IconButton({ icon, label, onPress, color, variant = 'plain', style, ...props }: Props) {
  return (
    <Touchable
      aria-label={label}
      {...props}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], style]}
    >
      <Icon name={icon} color={variant === 'floating' ? 'textOnBright' : color} />
    </Touchable>
  );
}

const roundControl = {
  width: sizes.mapTarget,
  height: sizes.mapTarget,
  borderRadius: radii.full,
  borderWidth: 1,
};

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
  plain: { width: sizes.target, height: sizes.target },
  map: { ...roundControl, backgroundColor: palette.card, borderColor: palette.outline },
  floating: { ...roundControl, backgroundColor: palette.action, borderColor: palette.page },
});
