import { type DateFilter, formatDateFilter } from '@packhorn/domain/explore/filters';
import { formatWeekdays } from '@packhorn/domain/kennels/schedule';
import dayjs from 'dayjs';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useSession } from '@/platform/session';
import { space } from '@/theme';
import { useDistanceUnit } from '../people/use-profiles';
import { formatWholeDistance } from './format-distance';
import type { Explore } from './use-explore';

const DEFAULT_TRIP_DAYS = 6;

function createDefaultRange(now: number): DateFilter {
  const today = dayjs(now);
  return {
    kind: 'range',
    from: today.format('YYYY-MM-DD'),
    to: today.add(DEFAULT_TRIP_DAYS, 'day').format('YYYY-MM-DD'),
  };
}

/** Without `onEditRange`, pressing a chosen range clears it. */
export function DateChips({ explore, onEditRange }: { explore: Explore; onEditRange?: () => void }) {
  const { dates } = explore.filters;
  const hasRange = dates?.kind === 'range';

  function pressRange(): void {
    if (!hasRange) explore.updateFilters({ dates: createDefaultRange(explore.now) });
    else if (!onEditRange) explore.updateFilters({ dates: null });
    onEditRange?.();
  }

  return (
    <>
      <Chip
        icon="calendar"
        label={hasRange ? formatDateFilter(dates) : 'Dates'}
        isSelected={hasRange}
        onPress={pressRange}
      />
      {(['today', 'weekend'] as const).map((kind) => (
        <Chip
          key={kind}
          label={formatDateFilter({ kind })}
          isSelected={dates?.kind === kind}
          onPress={() => explore.updateFilters({ dates: dates?.kind === kind ? null : { kind } })}
        />
      ))}
    </>
  );
}

export function KennelChips({ explore: { filters, updateFilters } }: { explore: Explore }) {
  const isSignedIn = useSession((session) => session.userId !== null);
  const { isActiveOnly, isFollowedOnly } = filters;
  return (
    <>
      <Chip
        label="Active"
        isSelected={isActiveOnly}
        onPress={() => updateFilters({ isActiveOnly: !isActiveOnly })}
      />
      {isSignedIn && (
        <Chip
          icon="star"
          label="Followed"
          isSelected={isFollowedOnly}
          onPress={() => updateFilters({ isFollowedOnly: !isFollowedOnly })}
        />
      )}
    </>
  );
}

/** The quick filters above the map. */
export function FilterChips({ explore, onOpenFilters }: { explore: Explore; onOpenFilters: () => void }) {
  const unit = useDistanceUnit();
  const { weekdays, maxDistanceM } = explore.filters;
  return (
    <View style={styles.bar}>
      <ChipRow isScrollable>
        <View style={styles.edge} />
        <DateChips explore={explore} onEditRange={onOpenFilters} />
        {weekdays.length > 0 && <Chip label={formatWeekdays(weekdays)} isSelected onPress={onOpenFilters} />}
        {maxDistanceM !== null && (
          <Chip
            label={`Within ${formatWholeDistance(maxDistanceM, unit)}`}
            isSelected
            onPress={onOpenFilters}
          />
        )}
        <KennelChips explore={explore} />
        <View style={styles.edge} />
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: space.xs },
  edge: { width: space.sm },
});
