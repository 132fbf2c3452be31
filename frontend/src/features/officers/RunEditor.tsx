import { zodResolver } from '@hookform/resolvers/zod';
import type { Kennel } from '@packhorn/domain/kennels/kennel';
import {
  createRunFormSchema,
  type RunDetails,
  type RunFormValues,
} from '@packhorn/domain/officers/run-editor';
import type { Run } from '@packhorn/domain/runs/run';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { FormTextField } from '@/components/ui/FormTextField';
import { useDiscardGuard } from '@/components/ui/use-discard-guard';
import { useAction } from '@/platform/use-action';
import { space } from '@/theme';
import { EditorScreen } from './EditorScreen';
import { HaresField } from './HaresField';
import { RunRemovalButtons } from './RunRemovalButtons';
import { StartField } from './StartField';
import { TimeZoneCaption } from './TimeZoneCaption';

const WALL_CLOCK_FIELDS = [
  { mode: 'date', label: 'Date', flex: 6 },
  { mode: 'time', label: 'Time', flex: 5 },
] as const;

interface Props {
  kennel: Kennel;
  /** Undefined for a new run. */
  run?: Run;
  initialValues: RunFormValues;
  onSave: (details: RunDetails) => Promise<unknown>;
  /** Leaves the screen. */
  onSaved: () => void;
}

export function RunEditor({ kennel, run, initialValues, onSave, onSaved }: Props) {
  const { currency } = run ?? kennel;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createRunFormSchema(currency)),
    defaultValues: initialValues,
  });
  const [start, date, time] = useWatch({ control, name: ['start', 'date', 'time'] });
  const disableDiscardGuard = useDiscardGuard(formState.isDirty);
  const save = useAction(
    handleSubmit(async (details) => {
      await onSave(details);
      disableDiscardGuard();
      onSaved();
    }),
  );

  return (
    <EditorScreen title={run ? 'Edit run' : 'New run'} save={save}>
      <FormTextField control={control} name="title" label="Title" />
      <View style={styles.row}>
        <View style={styles.fill}>
          <FormTextField
            control={control}
            name="number"
            label="Run number"
            placeholder="Optional"
            inputMode="numeric"
          />
        </View>
        <View style={styles.fill}>
          <FormTextField
            control={control}
            name="feeMinor"
            label={`Fee (${currency})`}
            placeholder="Free"
            inputMode="decimal"
          />
        </View>
      </View>
      <View style={styles.row}>
        {WALL_CLOCK_FIELDS.map(({ mode, label, flex }) => (
          <View key={mode} style={{ flex }}>
            <Controller
              control={control}
              name={mode}
              render={({ field, fieldState }) => (
                <DateTimeField
                  mode={mode}
                  label={label}
                  value={field.value}
                  onChange={field.onChange}
                  errorMessage={fieldState.error?.message}
                />
              )}
            />
          </View>
        ))}
      </View>
      <TimeZoneCaption start={start} kennelTimeZone={kennel.tz} date={date} time={time} />
      <Controller
        control={control}
        name="start"
        render={({ field }) => <StartField start={field.value} kennel={kennel} onChange={field.onChange} />}
      />
      {start && (
        <FormTextField
          control={control}
          name="startName"
          label="Meeting place"
          placeholder="The pub, the car park…"
        />
      )}
      <Controller
        control={control}
        name="hareIds"
        render={({ field, fieldState }) => (
          <HaresField
            kennelId={kennel.id}
            hareIds={field.value}
            onChange={field.onChange}
            errorMessage={fieldState.error?.message}
          />
        )}
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="What to bring, where to park, what happens after"
        multiline
      />
      {run && <RunRemovalButtons run={run} onDeleted={disableDiscardGuard} />}
    </EditorScreen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  fill: { flex: 1 },
});
