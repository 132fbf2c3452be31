import Ionicons from '@expo/vector-icons/Ionicons';
import { palette, type PaletteColor, sizes } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: PaletteColor;
}

export function Icon({ name, size = sizes.icon, color = 'textStrong' }: Props) {
  return <Ionicons name={name} size={size} color={palette[color]} aria-hidden />;
}
