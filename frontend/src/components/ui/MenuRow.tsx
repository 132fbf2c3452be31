import { StyleSheet, View } from 'react-native';
import { palette, radii, sizes } from '@/theme';
import { Icon, type IconName } from './Icon';
import { ListRow, type ListRowProps } from './ListRow';

export function MenuRow({ icon, ...props }: Omit<ListRowProps, 'leading'> & { icon: IconName }) {
  const tile = (
    <View style={styles.tile}>
      <Icon name={icon} size={20} color="actionText" />
    </View>
  );
  return <ListRow {...props} leading={tile} />;
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.tile,
    height: sizes.tile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.standard,
    backgroundColor: palette.actionTint,
  },
});
