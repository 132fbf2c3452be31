import { Switch } from 'react-native';
import { palette } from '@/theme';
import { ListRow } from './ListRow';

interface Props {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ title, subtitle, value, onChange, disabled }: Props) {
  const control = (
    <Switch
      aria-label={title}
      value={value}
      onValueChange={onChange}
      disabled={disabled}
      trackColor={{ false: palette.outline, true: palette.action }}
      thumbColor={palette.textStrong}
      {...WEB_THUMB_COLOR}
    />
  );
  return <ListRow title={title} subtitle={subtitle} trailing={control} />;
}

// react-native-web applies `thumbColor` only while the switch is off.
const WEB_THUMB_COLOR = { activeThumbColor: palette.textStrong };
