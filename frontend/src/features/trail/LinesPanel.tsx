import type { Run } from '@packhorn/domain/runs/run';
import type { GpxContent } from '@packhorn/domain/trail/gpx-reader';
import type { TrailLine } from '@packhorn/domain/trail/trail-line';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { askConfirmation } from '@/components/ui/confirm';
import { ErrorText } from '@/components/ui/ErrorText';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useUserId } from '@/platform/session';
import { useAction } from '@/platform/use-action';
import { palette, radii, sizes, space } from '@/theme';
import { enqueueTrailChange } from '../marks/enqueue-change';
import { useProfiles } from '../people/use-profiles';
import { pickGpxFile } from './gpx-files';
import { LineRow } from './LineRow';
import { startTrailRecording } from './trail-recording';
import type { TrailView } from './use-visible-trail';

const EMPTY_MESSAGES: Record<TrailView['linesStatus'], string> = {
  ready: 'No line yet. Walk it with your phone, draw it on the map or import a GPX file.',
  loading: 'Loading the trail…',
  offline: "No signal. You can still lay the trail; it's sent when you're back online.",
  error: "Couldn't load the trail. Trying again…",
};

interface ToolProps {
  icon: IconName;
  label: string;
  isPending?: boolean;
  onPress: () => void;
}

function ToolButton({ icon, label, isPending = false, onPress }: ToolProps) {
  return (
    <Touchable aria-label={label} aria-busy={isPending} onPress={() => onPress()} style={styles.tool}>
      {isPending ? (
        <ActivityIndicator aria-hidden color={palette.actionText} />
      ) : (
        <Icon name={icon} color="actionText" />
      )}
      <Text variant="tag" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
    </Touchable>
  );
}

interface Props {
  run: Run;
  trail: TrailView;
  /** Null starts a new line. */
  onEditLine: (line: TrailLine | null) => void;
  onImport: (content: GpxContent) => void;
}

export function LinesPanel({ run, trail, onEditLine, onImport }: Props) {
  const userId = useUserId();
  const profiles = useProfiles(trail.lines.map((line) => line.userId));
  const record = useAction(() => startTrailRecording(userId, run.id));
  const importFile = useAction(async () => {
    const content = await pickGpxFile();
    if (content) onImport(content);
  });

  async function deleteLine({ id, name }: TrailLine): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: `Delete ${name}?`,
      message: "The line goes from everyone's map. The marks stay.",
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) enqueueTrailChange(userId, { kind: 'deleteLine', runId: run.id, lineId: id });
  }

  function renderLine(line: TrailLine) {
    const isOwn = line.userId === userId;
    const buttons = (
      <>
        {isOwn && <IconButton icon="create" label={`Edit ${line.name}`} onPress={() => onEditLine(line)} />}
        {(isOwn || !run.hareIds.includes(line.userId)) && (
          <IconButton
            icon="trash"
            color="dangerText"
            label={`Delete ${line.name}`}
            onPress={() => deleteLine(line)}
          />
        )}
      </>
    );
    return (
      <LineRow
        key={line.id}
        line={line}
        detail={isOwn ? 'Yours' : profiles.get(line.userId)?.hashName}
        trailing={buttons}
      />
    );
  }

  return (
    <>
      <ScrollView style={styles.lines}>
        {trail.lines.length === 0 && <Text variant="caption">{EMPTY_MESSAGES[trail.linesStatus]}</Text>}
        {trail.lines.map(renderLine)}
      </ScrollView>
      <ErrorText message={importFile.errorMessage} />
      <ErrorText message={record.errorMessage} />
      <View style={styles.tools}>
        <ToolButton icon="walk" label="Record" isPending={record.isPending} onPress={record.run} />
        <ToolButton icon="pencil" label="Draw" onPress={() => onEditLine(null)} />
        <ToolButton
          icon="document-attach"
          label="Import GPX"
          isPending={importFile.isPending}
          onPress={importFile.run}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lines: { flexGrow: 0, maxHeight: 2.5 * sizes.target },
  tools: { flexDirection: 'row', gap: space.sm },
  tool: {
    flex: 1,
    minHeight: sizes.mapTarget,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.sm,
    borderRadius: radii.standard,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
});
