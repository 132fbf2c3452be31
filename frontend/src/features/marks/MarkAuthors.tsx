import { getCompassPoint } from '@packhorn/domain/pack/direction';
import { type Mark, removeMarkEndpoint } from '@packhorn/domain/marks/mark';
import { isCall } from '@packhorn/domain/marks/mark-groups';
import { formatAge } from '@packhorn/domain/time/format';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { askConfirmation } from '@/components/ui/confirm';
import { ErrorText } from '@/components/ui/ErrorText';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useNow } from '@/platform/clock';
import { callApi } from '@/platform/firebase/call-api';
import { useUserId } from '@/platform/session';
import { useAction } from '@/platform/use-action';
import { palette, radii, sizes, space } from '@/theme';
import { PersonRow } from '../people/PersonRow';
import { useProfiles, useUserSettings } from '../people/use-profiles';
import type { MarkActions } from './use-mark-actions';

const MAX_ROW_COUNT = 20;

function describeMark(mark: Mark, now: number): string {
  const verb = isCall(mark) ? 'Called on on' : mark.official ? 'Laid' : 'Marked';
  const direction = mark.bearingDeg === null ? '' : `, to the ${getCompassPoint(mark.bearingDeg).name}`;
  return `${verb} ${formatAge(now - mark.at)} ago${direction}`;
}

interface Props {
  runId: string;
  marks: readonly Mark[];
  actions: MarkActions;
  onOpenChat: () => void;
}

/** Who made each mark of a group and when, the user's own first. */
export function MarkAuthors({ runId, marks, actions, onOpenChat }: Props) {
  const userId = useUserId();
  const now = useNow();
  const isOwn = (mark: Mark) => mark.userId === userId;
  const shownMarks = [...marks].sort((a, b) => Number(isOwn(b)) - Number(isOwn(a))).slice(0, MAX_ROW_COUNT);
  const profiles = useProfiles(shownMarks.map((mark) => mark.userId));
  const blockedUserIds = useUserSettings().data?.blockedUserIds ?? [];

  const remove = useAction(async (markId: string) => {
    const isConfirmed = await askConfirmation({
      title: 'Remove this mark?',
      message: "It goes from everyone's map, and you can't put it back.",
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await callApi(removeMarkEndpoint, { runId, markId });
  });

  function renderDeleteButton(mark: Mark) {
    if (isOwn(mark))
      return (
        <IconButton
          icon="trash"
          color="dangerText"
          label="Delete my mark"
          onPress={() => actions.deleteMark(mark)}
        />
      );
    if (!actions.isHare) return null;
    return (
      <IconButton
        icon="trash"
        color="dangerText"
        label="Remove this mark"
        disabled={remove.isPending}
        onPress={() => remove.run(mark.id)}
      />
    );
  }

  return (
    <>
      {shownMarks.map((mark) => {
        const showsNote = mark.note !== '' && !blockedUserIds.includes(mark.userId);
        return (
          <Fragment key={mark.id}>
            <PersonRow
              userId={mark.userId}
              hashName={profiles.get(mark.userId)?.hashName ?? (isOwn(mark) ? 'You' : undefined)}
              subtitle={describeMark(mark, now)}
              trailing={renderDeleteButton(mark)}
              onOpenChat={onOpenChat}
            />
            {showsNote && <Text style={styles.note}>{mark.note}</Text>}
          </Fragment>
        );
      })}
      {marks.length > MAX_ROW_COUNT && (
        <Text variant="caption">And {marks.length - MAX_ROW_COUNT} more.</Text>
      )}
      <ErrorText message={remove.errorMessage} />
    </>
  );
}

const styles = StyleSheet.create({
  note: {
    marginLeft: sizes.tile + space.md,
    marginTop: -space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radii.standard,
    backgroundColor: palette.inset,
  },
});
