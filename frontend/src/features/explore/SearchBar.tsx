import { countFilters, type Filters } from '@packhorn/domain/explore/filters';
import { MAX_QUERY_LENGTH } from '@packhorn/domain/search/words';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { goBack } from '@/components/ui/TopBar';
import { palette, radii, space } from '@/theme';
import { AddKennelRows } from './AddKennelRows';

interface Props {
  text: string;
  isOpen: boolean;
  hasBackButton: boolean;
  filters: Filters;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
  onOpen: () => void;
  onClose: () => void;
  onOpenFilters: () => void;
}

function FilterButton({ filterCount, onPress }: { filterCount: number; onPress: () => void }) {
  return (
    <View>
      <IconButton
        icon="options"
        label={filterCount > 0 ? `Filters, ${filterCount} on` : 'Filters'}
        onPress={onPress}
        style={styles.squareButton}
      />
      {filterCount > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="tag" color="textOnBright" allowFontScaling={false}>
            {filterCount}
          </Text>
        </View>
      )}
    </View>
  );
}

function AddKennelButton() {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);
  return (
    <>
      <IconButton
        icon="add"
        label="List or join a kennel"
        color="actionText"
        onPress={() => setIsSheetOpen(true)}
        style={styles.squareButton}
      />
      {isSheetOpen && (
        <Sheet title="Your kennel" onClose={closeSheet}>
          <AddKennelRows onNavigate={closeSheet} />
        </Sheet>
      )}
    </>
  );
}

export function SearchBar({ text, isOpen, hasBackButton, filters, ...handlers }: Props) {
  return (
    <View style={styles.bar}>
      {hasBackButton && !isOpen && (
        <IconButton icon="chevron-back" label="Back" onPress={goBack} style={styles.backButton} />
      )}
      <View style={styles.field}>
        <SearchField
          aria-label="Search kennels and places"
          placeholder="Kennel or place"
          value={text}
          maxLength={MAX_QUERY_LENGTH}
          selectTextOnFocus={!isOpen && text !== ''}
          onChangeText={handlers.onChangeText}
          onSubmitEditing={handlers.onSubmit}
          onFocus={handlers.onOpen}
        />
      </View>
      {isOpen ? (
        <Button variant="link" label="Cancel" onPress={handlers.onClose} style={styles.cancelButton} />
      ) : (
        <FilterButton filterCount={countFilters(filters)} onPress={handlers.onOpenFilters} />
      )}
      {!isOpen && text === '' && <AddKennelButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
  },
  backButton: { marginLeft: -space.md, marginRight: -space.sm },
  field: { flex: 1 },
  cancelButton: { paddingHorizontal: space.xs },
  squareButton: {
    borderRadius: radii.standard,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: palette.action,
    pointerEvents: 'none',
  },
});
