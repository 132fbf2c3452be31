import { RUN_FREQUENCIES, type Schedule } from '@packhorn/domain/kennels/kennel';
import { FREQUENCY_LABELS } from '@packhorn/domain/kennels/schedule';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { DateTimeField } from '@/components/ui/DateTimeField';
import { Field } from '@/components/ui/Field';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { WeekdayChips } from './WeekdayChips';

const DEFAULT_START_TIME = '18:30';

export function ScheduleField({
  schedule,
  onChange,
}: {
  schedule: Schedule;
  onChange: (schedule: Schedule) => void;
}) {
  const updateSchedule = (changes: Partial<Schedule>) => onChange({ ...schedule, ...changes });
  return (
    <>
      <Field label="Usual days">
        <WeekdayChips weekdays={schedule.weekdays} onChange={(weekdays) => updateSchedule({ weekdays })} />
      </Field>
      <Field label="How often">
        <ChipRow>
          {RUN_FREQUENCIES.map((frequency) => (
            <Chip
              key={frequency}
              label={FREQUENCY_LABELS[frequency]}
              isSelected={schedule.frequency === frequency}
              onPress={() =>
                updateSchedule({ frequency: schedule.frequency === frequency ? null : frequency })
              }
            />
          ))}
        </ChipRow>
      </Field>
      <SwitchRow
        title="Starts at a usual time"
        value={schedule.time !== null}
        onChange={(hasTime) => updateSchedule({ time: hasTime ? DEFAULT_START_TIME : null })}
      />
      {schedule.time !== null && (
        <DateTimeField
          mode="time"
          label="Start time"
          value={schedule.time}
          onChange={(time) => updateSchedule({ time })}
        />
      )}
    </>
  );
}
