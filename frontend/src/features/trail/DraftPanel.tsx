import { zodResolver } from '@hookform/resolvers/zod';
import type { Position } from '@packhorn/domain/geo/position';
import { getDistanceM } from '@packhorn/domain/geo/sphere';
import { formatDistance } from '@packhorn/domain/text/distance';
import { type DraftAction, getDraftSegments, type LineDraft } from '@packhorn/domain/trail/line-draft';
import { getSegmentsLengthM, lineFormSchema, MAX_POINTS_PER_LINE } from '@packhorn/domain/trail/trail-line';
import { formatCount } from '@packhorn/domain/text/count';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { askConfirmation } from '@/components/ui/confirm';
import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { space } from '@/theme';
import { useDistanceUnit } from '../people/use-profiles';

const MAX_CLOSED_LOOP_GAP_M = 20;

/** The first position of a line that could still be closed into a loop. */
function findClosingPosition({ points }: LineDraft): Position | null {
  const first = points[0]?.position;
  const last = points.at(-1)?.position;
  return first && last && points.length > 2 && getDistanceM(first, last) > MAX_CLOSED_LOOP_GAP_M
    ? first
    : null;
}

export function getDraftHint({ points, selectedIndex }: LineDraft): string {
  if (selectedIndex !== null) return 'Tap where this point should go';
  if (points.length >= MAX_POINTS_PER_LINE)
    return `A line can have ${formatCount(MAX_POINTS_PER_LINE, 'point')}`;
  return points.length === 0
    ? 'Tap where the trail begins'
    : 'Tap the map to add a point, or a dot to move it';
}

export function DraftControls({
  draft,
  onAction,
}: {
  draft: LineDraft;
  onAction: (action: DraftAction) => void;
}) {
  const { selectedIndex, undoStack } = draft;
  const closingPosition = findClosingPosition(draft);
  return (
    <>
      {selectedIndex !== null && (
        <IconButton
          variant="map"
          icon="trash"
          color="dangerText"
          label="Delete point"
          onPress={() => onAction({ type: 'deleteSelected' })}
        />
      )}
      {selectedIndex === null && closingPosition && (
        <Button
          variant="neutral"
          label="Close loop"
          onPress={() => onAction({ type: 'pressMap', position: closingPosition })}
        />
      )}
      <IconButton
        variant="map"
        icon="arrow-undo"
        label="Undo"
        disabled={undoStack.length === 0}
        onPress={() => onAction({ type: 'undo' })}
      />
    </>
  );
}

interface Props {
  draft: LineDraft;
  initialName: string;
  onSave: (name: string) => void;
  onCancel: () => void;
}

export function DraftPanel({ draft, initialName, onSave, onCancel }: Props) {
  const unit = useDistanceUnit();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(lineFormSchema),
    defaultValues: { name: initialName },
  });
  const segments = getDraftSegments(draft);
  const hasChanges = formState.isDirty || draft.undoStack.length > 0;
  useDiscardGuard(hasChanges);

  async function cancelEditing(): Promise<void> {
    const canDiscard =
      !hasChanges ||
      (await askConfirmation({
        title: 'Discard your changes?',
        message: "This line hasn't been saved.",
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canDiscard) onCancel();
  }

  return (
    <>
      <View style={styles.row}>
        <View style={styles.fill}>
          <FormTextField control={control} name="name" label="Line name" returnKeyType="done" />
        </View>
        <View style={styles.length}>
          <Text variant="label">Length</Text>
          <Text testID="draft-length" variant="figure" maxFontSizeMultiplier={1.2}>
            {formatDistance(getSegmentsLengthM(segments), unit)}
          </Text>
        </View>
      </View>
      <View style={styles.row}>
        <Button variant="neutral" label="Cancel" onPress={cancelEditing} />
        <Button
          label="Save line"
          disabled={segments.length === 0}
          onPress={handleSubmit(({ name }) => onSave(name))}
          style={styles.fill}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  fill: { flex: 1 },
  length: { minWidth: '30%', alignItems: 'flex-end', gap: space.md },
});
