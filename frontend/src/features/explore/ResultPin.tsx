import type { ResultStatus } from '@packhorn/domain/explore/results';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { palette, type PaletteColor, radii, sizes } from '@/theme';
import type { ResultPinAppearance } from './explore-scene';

const STATUS_STYLES: Record<ResultStatus, { icon: IconName; fill: PaletteColor; content: PaletteColor }> = {
  live: { icon: 'radio', fill: 'good', content: 'textOnBright' },
  posted: { icon: 'flag', fill: 'action', content: 'textOnBright' },
  listed: { icon: 'paw', fill: 'inset', content: 'textStrong' },
  usual: { icon: 'help', fill: 'textStrong', content: 'textOnBright' },
};

const formatPinCount = (count: number) =>
  count < 1_000 ? String(count) : `${Math.floor(count / 100) / 10}k`;
const getDiameter = (count: number) => Math.min(46, 34 + Math.round(5 * Math.log10(count)));

export function ResultPin({
  count,
  extraUsualCount = 0,
  status,
  isFollowed,
  isSelected,
}: ResultPinAppearance) {
  const { icon, fill, content } = STATUS_STYLES[status];
  const diameter = isSelected ? 46 : getDiameter(count);
  return (
    <View style={{ width: diameter, height: diameter }}>
      <View style={[styles.disc, { backgroundColor: palette[fill] }, isSelected && styles.selectedDisc]}>
        {count === 1 ? (
          <Icon name={icon} size={sizes.smallIcon} color={content} />
        ) : (
          <Text variant={count < 1_000 ? 'rowTitle' : 'tag'} color={content} allowFontScaling={false}>
            {formatPinCount(count)}
          </Text>
        )}
      </View>
      {status === 'live' && count > 1 && (
        <View style={[styles.badge, styles.leftBadge]}>
          <Icon name="radio" size={11} color="good" />
        </View>
      )}
      {extraUsualCount > 0 && (
        <View style={styles.usualBadge}>
          <Text variant="tag" color="textOnBright" allowFontScaling={false} numberOfLines={1}>
            {`+${formatPinCount(extraUsualCount)}`}
          </Text>
        </View>
      )}
      {isFollowed && (
        <View style={[styles.badge, styles.rightBadge]}>
          <Icon name="star" size={11} color="caution" />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    flex: 1,
    borderWidth: 2,
    borderColor: palette.page,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selectedDisc: { borderWidth: 4, borderColor: palette.information },
  badge: {
    position: 'absolute',
    top: -3,
    width: 17,
    height: 17,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: palette.page,
  },
  usualBadge: {
    position: 'absolute',
    bottom: -8,
    alignSelf: 'center',
    paddingHorizontal: 3,
    borderWidth: 1,
    borderColor: palette.page,
    backgroundColor: palette.textStrong,
    borderRadius: radii.full,
  },
  leftBadge: { left: -3 },
  rightBadge: { right: -3 },
});
