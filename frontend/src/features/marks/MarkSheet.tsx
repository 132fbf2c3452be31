import { getDistanceM } from '@packhorn/domain/geo/sphere';
import type { Mark, MarkAnnotation } from '@packhorn/domain/marks/mark';
import type { MarkGroup } from '@packhorn/domain/marks/mark-groups';
import { formatCount } from '@packhorn/domain/text/count';
import { formatDistance } from '@packhorn/domain/text/distance';
import type { Fix } from '@packhorn/domain/tracking/track-point';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useDistanceUnit } from '../people/use-profiles';
import { SymbolRow } from '../symbols/SymbolRow';
import { AnnotationFields, confirmDiscardNote } from './AnnotationFields';
import { MarkDetails } from './MarkDetails';
import type { MarkActions } from './use-mark-actions';

const MAX_ROW_COUNT = 30;

interface Props {
  runId: string;
  /** Several groups are listed to choose from. */
  groups: MarkGroup<Mark>[];
  fix: Fix | null;
  actions: MarkActions;
  onSelect: (group: MarkGroup<Mark>) => void;
  onMove: (mark: Mark) => void;
  onClose: () => void;
}

function GroupRows({ groups, fix, onSelect }: Pick<Props, 'groups' | 'fix' | 'onSelect'>) {
  const unit = useDistanceUnit();
  function describeGroup({ anchor }: MarkGroup<Mark>): string {
    const origin = anchor.official ? 'Official' : 'Pack mark';
    return fix ? `${origin} · ${formatDistance(getDistanceM(fix, anchor), unit)} away` : origin;
  }
  return (
    <>
      {groups.slice(0, MAX_ROW_COUNT).map((group) => (
        <SymbolRow
          key={group.anchor.id}
          symbol={group.symbol}
          isOfficial={group.anchor.official}
          subtitle={describeGroup(group)}
          onPress={() => onSelect(group)}
        />
      ))}
      {groups.length > MAX_ROW_COUNT && <Text variant="caption">Zoom in to see the rest.</Text>}
    </>
  );
}

export function MarkSheet({ groups, onSelect, ...props }: Props) {
  const { fix, actions, onClose } = props;
  const [draft, setDraft] = useState<{ mark: Mark; annotation: MarkAnnotation } | null>(null);
  const [group] = groups;

  if (!group || (groups.length > 1 && !draft)) {
    return (
      <Sheet title={`${formatCount(groups.length, 'mark')} here`} onClose={onClose}>
        <GroupRows groups={groups} fix={fix} onSelect={onSelect} />
      </Sheet>
    );
  }
  if (!draft) {
    return (
      <Sheet title={group.symbol.label} onClose={onClose}>
        <MarkDetails {...props} group={group} onAnnotate={(mark) => setDraft({ mark, annotation: mark })} />
      </Sheet>
    );
  }

  const saveDraft = () => {
    actions.annotateMark(draft.mark, draft.annotation);
    setDraft(null);
  };
  const discardDraft = async () => {
    if (draft.annotation.note === draft.mark.note || (await confirmDiscardNote())) setDraft(null);
  };
  return (
    <Sheet
      title={group.symbol.label}
      onClose={discardDraft}
      footer={<Button label="Save" onPress={saveDraft} />}
    >
      <AnnotationFields
        value={draft.annotation}
        onChange={(annotation) => setDraft({ ...draft, annotation })}
      />
    </Sheet>
  );
}
