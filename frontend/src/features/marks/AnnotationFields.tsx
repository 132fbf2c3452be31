import { MARK_NOTE_MAX_LENGTH, type MarkAnnotation } from '@packhorn/domain/marks/mark';
import { askConfirmation } from '@/components/ui/confirm';
import { Field } from '@/components/ui/Field';
import { TextField } from '@/components/ui/TextField';
import { DirectionPicker } from './DirectionPicker';

export function confirmDiscardNote(): Promise<boolean> {
  return askConfirmation({
    title: 'Discard your note?',
    message: "It hasn't been saved.",
    confirmLabel: 'Discard',
    cancelLabel: 'Keep editing',
    isDestructive: true,
  });
}

interface Props {
  value: MarkAnnotation;
  onChange: (annotation: MarkAnnotation) => void;
}

export function AnnotationFields({ value, onChange }: Props) {
  return (
    <>
      <TextField
        label="Note"
        value={value.note}
        maxLength={MARK_NOTE_MAX_LENGTH}
        returnKeyType="done"
        onChangeText={(note) => onChange({ ...value, note })}
      />
      <Field label="Direction">
        <DirectionPicker
          selectedBearingDeg={value.bearingDeg}
          onPress={(bearingDeg) =>
            onChange({ ...value, bearingDeg: bearingDeg === value.bearingDeg ? null : bearingDeg })
          }
        />
      </Field>
    </>
  );
}
