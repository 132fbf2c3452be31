import type { MonthTotal } from '@packhorn/domain/history/statistics';
import dayjs from 'dayjs';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { Text } from '@/components/ui/Text';
import { palette, radii, space } from '@/theme';

const CHART_HEIGHT = 110;
const BAR_SPACING = space.sm;
/** Leaves room for the figure above the tallest bar. */
const HEADROOM_FACTOR = 1.15;

export function MonthlyRunsChart({ totals }: { totals: MonthTotal[] }) {
  const [width, setWidth] = useState(0);
  const maxRunCount = Math.max(1, ...totals.map(({ runCount }) => runCount));
  const description = totals
    .map(({ month, runCount }) => `${dayjs(month).format('MMMM')} ${runCount}`)
    .join(', ');
  const bars = totals.map(({ runCount }) => ({
    value: runCount,
    frontColor: runCount > 0 ? palette.action : palette.hairline,
    topLabelComponent: () => (
      <Text variant="tag" allowFontScaling={false} numberOfLines={1}>
        {runCount > 0 ? runCount : ''}
      </Text>
    ),
  }));

  return (
    <View
      accessible
      role="img"
      aria-label={`Runs per month: ${description}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <View style={styles.bars}>
        {width > 0 && (
          <BarChart
            data={bars}
            width={width}
            height={CHART_HEIGHT}
            maxValue={maxRunCount * HEADROOM_FACTOR}
            minHeight={space.xs}
            barWidth={width / totals.length - BAR_SPACING}
            barBorderRadius={radii.segment}
            spacing={BAR_SPACING}
            initialSpacing={BAR_SPACING / 2}
            endSpacing={0}
            xAxisLabelsHeight={0}
            xAxisThickness={0}
            yAxisThickness={0}
            yAxisLabelWidth={0}
            hideYAxisText
            hideRules
            disablePress
            disableScroll
          />
        )}
      </View>
      <View style={styles.monthLabels}>
        {totals.map(({ month }) => (
          <Text key={month} variant="tag" color="textMuted" isCentered style={styles.monthLabel}>
            {dayjs(month).format('MMM').charAt(0)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bars: { minHeight: CHART_HEIGHT + space.lg },
  monthLabels: { flexDirection: 'row' },
  monthLabel: { flex: 1 },
});
