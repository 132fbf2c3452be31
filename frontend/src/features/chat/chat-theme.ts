import { darkTheme, type Theme } from '@flyerhq/react-native-chat-ui';
import { palette, textStyles } from '@/theme';

export const chatTheme: Theme = {
  ...darkTheme,
  colors: { ...darkTheme.colors, background: palette.page, primary: palette.action },
  fonts: { ...darkTheme.fonts, dateDividerTextStyle: textStyles.label },
};
