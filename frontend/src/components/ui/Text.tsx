import { Text as NativeText, type TextProps } from 'react-native';
import { palette, type PaletteColor, textStyles } from '@/theme';

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  color?: PaletteColor;
  isCentered?: boolean;
}

export function Text({ variant = 'body', color, isCentered, style, ...props }: Props) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...props}
      style={[
        textStyles[variant],
        color && { color: palette[color] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
