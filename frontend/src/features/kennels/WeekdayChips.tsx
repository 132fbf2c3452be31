import { getShortWeekdayName, WEEKDAY_NAMES, WEEKDAYS_FROM_MONDAY } from '@packhorn/domain/kennels/schedule';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { palette, radii, sizes } from '@/theme';

interface Props {
  weekdays: number[];
  onChange: (weekdays: number[]) => void;
}

/** Seven toggles of equal width, so that the week stays on one line. */
export function WeekdayChips({ weekdays, onChange }: Props) {
  return (
    <View style={styles.week}>
      {WEEKDAYS_FROM_MONDAY.map((weekday) => {
        const isSelected = weekdays.includes(weekday);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={WEEKDAY_NAMES[weekday]}
            aria-checked={isSelected}
            onPress={() =>
              onChange(isSelected ? weekdays.filter((other) => other !== weekday) : [...weekdays, weekday])
            }
            style={styles.target}
          >
            <View style={[styles.day, isSelected && styles.selectedDay]}>
              <Text
                variant="tag"
                color={isSelected ? 'textOnBright' : 'textBody'}
                maxFontSizeMultiplier={1.3}
              >
                {getShortWeekdayName(weekday)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row', marginHorizontal: -2 },
  target: { flex: 1, minHeight: sizes.target, justifyContent: 'center', paddingHorizontal: 2 },
  day: {
    alignItems: 'center',
    paddingVertical: 11,
    borderWidth: 1,
    borderRadius: radii.full,
    borderColor: palette.outline,
  },
  selectedDay: { borderColor: palette.action, backgroundColor: palette.action },
});
