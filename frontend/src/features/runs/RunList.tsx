import type { Run } from '@packhorn/domain/runs/run';
import type { ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { space } from '@/theme';
import { useKennels } from '../kennels/use-kennels';
import { RunCard } from './RunCard';

interface Props {
  items: { run: Run; distanceText?: string }[];
  emptyState: ReactElement;
}

export function RunList({ items, emptyState }: Props) {
  const kennels = useKennels(items.map(({ run }) => run.kennelId));
  return (
    <FlatList
      data={items}
      keyExtractor={({ run }) => run.id}
      renderItem={({ item }) => <RunCard {...item} kennelName={kennels.get(item.run.kennelId)?.name} />}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: space.md, paddingHorizontal: space.gutter, paddingBottom: space.gutter },
});
