import { ActivityIndicator, StyleSheet, type ViewStyle } from 'react-native';
import { palette, type PaletteColor, radii, sizes, space } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const VARIANTS = {
  primary: { color: 'textOnBright', style: { backgroundColor: palette.action } },
  secondary: { color: 'actionText', style: { borderColor: palette.action } },
  neutral: { color: 'textStrong', style: { borderColor: palette.outline, backgroundColor: palette.card } },
  create: { color: 'actionText', style: { borderColor: palette.action, borderStyle: 'dashed' } },
  danger: { color: 'textStrong', style: { backgroundColor: palette.danger } },
  delete: { color: 'dangerText', style: {} },
  link: { color: 'actionText', style: {} },
} satisfies Record<string, { color: PaletteColor; style: ViewStyle }>;

interface Props extends Omit<TouchableProps, 'onPress'> {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  icon?: IconName;
  isPending?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isPending = false,
  disabled,
  style,
  ...props
}: Props) {
  const { color, style: variantStyle } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      {...props}
      disabled={disabled || isPending}
      onPress={() => onPress()}
      style={[styles.button, variantStyle, style]}
    >
      {isPending ? (
        <ActivityIndicator aria-hidden color={palette[color]} />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text
        variant={variant === 'link' ? 'rowTitle' : 'button'}
        color={color}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radii.standard,
    borderWidth: 1.5,
    borderColor: palette.transparent,
  },
  label: { flexShrink: 1 },
});
