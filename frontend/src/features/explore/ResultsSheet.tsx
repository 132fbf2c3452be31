import BottomSheet, { type BottomSheetBackgroundProps } from '@gorhom/bottom-sheet';
import { formatResultCount } from '@packhorn/domain/explore/result-rows';
import type { ExploreResult } from '@packhorn/domain/explore/results';
import { useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { RemoteView } from '@/components/ui/RemoteView';
import { Segments } from '@/components/ui/Segments';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Remote } from '@/platform/firebase/remote';
import { useIsOnline } from '@/platform/network/connection';
import { palette, radii, sizes, space } from '@/theme';
import { ResultList } from './ResultList';
import type { Explore } from './use-explore';

const MODE_OPTIONS = [
  { value: 'kennels', label: 'Kennels' },
  { value: 'runs', label: 'Runs' },
] as const;
const MODE_CAPTIONS = { kennels: 'on the map', runs: 'in local time' };

interface Props {
  directory: Remote<unknown>;
  explore: Explore;
  /** Undefined until the map has been laid out. */
  visibleResults: ExploreResult[] | undefined;
  /** The results of the tapped pin, which then are the only ones listed. */
  selectedResults: ExploreResult[] | undefined;
  restingHeight: number;
  onClearSelection: () => void;
}

const SheetBackground = ({ style }: BottomSheetBackgroundProps) => (
  <View style={[style, styles.background]} />
);

interface HeaderProps {
  explore: Explore;
  results: ExploreResult[];
  isExpanded: boolean;
  onToggle: () => void;
  /** Given while a pin is selected. */
  onClearSelection?: () => void;
}

function ResultsHeader({ explore, results, isExpanded, onToggle, onClearSelection }: HeaderProps) {
  const isOnline = useIsOnline();
  const caption = onClearSelection ? 'at this pin' : MODE_CAPTIONS[explore.mode];
  return (
    <View style={styles.header}>
      <Touchable
        aria-expanded={isExpanded}
        accessibilityHint={isExpanded ? 'Shows the map' : 'Shows the whole list'}
        onPress={onToggle}
        style={styles.summary}
      >
        <Text testID="result-count" variant="barTitle">
          {formatResultCount(results, explore.mode)}
        </Text>
        <View style={styles.captionRow}>
          <Text
            variant="caption"
            color={isOnline ? 'textMuted' : 'caution'}
            numberOfLines={1}
            style={styles.caption}
          >
            {isOnline ? caption : 'offline: saved copy'}
          </Text>
          <Icon name={isExpanded ? 'chevron-down' : 'chevron-up'} size={sizes.smallIcon} color="textMuted" />
        </View>
      </Touchable>
      {onClearSelection ? (
        <Button variant="link" label="Show all" onPress={onClearSelection} />
      ) : (
        <View style={styles.modes}>
          <Segments options={MODE_OPTIONS} value={explore.mode} onChange={explore.setMode} />
        </View>
      )}
    </View>
  );
}

export function ResultsSheet({
  directory,
  explore,
  visibleResults,
  selectedResults,
  restingHeight,
  onClearSelection,
}: Props) {
  const sheetRef = useRef<BottomSheet>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const snapPoints = useMemo(() => [restingHeight, '100%'], [restingHeight]);
  const results = useMemo(() => {
    const selection = new Set(selectedResults);
    return selectedResults ? visibleResults?.filter((result) => selection.has(result)) : visibleResults;
  }, [visibleResults, selectedResults]);

  return (
    <BottomSheet
      ref={sheetRef}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      enableOverDrag={false}
      animateOnMount={false}
      // By default the sheet is one accessibility element, which hides its rows from screen readers.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      backgroundComponent={SheetBackground}
      handleComponent={null}
      onChange={(index) => setIsExpanded(index > 0)}
    >
      <View style={styles.handle} />
      {directory.data === undefined && (
        // Without a wrapper the message is centred in the whole sheet, most of which is off screen.
        <View>
          <RemoteView remote={directory} subject="the directory">
            {() => null}
          </RemoteView>
        </View>
      )}
      {directory.data !== undefined && results && (
        <>
          <ResultsHeader
            explore={explore}
            results={results}
            isExpanded={isExpanded}
            onToggle={() => sheetRef.current?.snapToIndex(isExpanded ? 0 : 1)}
            onClearSelection={selectedResults && onClearSelection}
          />
          <ResultList explore={explore} results={results} />
        </>
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  background: { backgroundColor: palette.card },
  handle: {
    width: 48,
    height: 5,
    alignSelf: 'center',
    marginVertical: space.sm,
    backgroundColor: palette.outline,
    borderRadius: radii.full,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.gutter,
    paddingBottom: space.xs,
  },
  summary: { flex: 1, minHeight: sizes.target, justifyContent: 'center' },
  captionRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  caption: { flexShrink: 1 },
  modes: { flex: 1, borderRadius: radii.segment + 3, borderWidth: 1, borderColor: palette.outline },
});
