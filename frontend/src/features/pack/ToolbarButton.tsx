import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { sizes } from '@/theme';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function ToolbarButton({ icon, label, onPress }: Props) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon name={icon} />
      <Text variant="tag" color="textBody" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minWidth: sizes.target,
    minHeight: sizes.mapTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
});
