import { getTimestamp, getWallClock } from '@packhorn/domain/time/zoned-time';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { Platform, StyleSheet } from 'react-native';
import { palette } from '@/theme';
import type { DateTimeFieldProps } from './date-time-field-props';
import { Field, inputStyle } from './Field';
import { Text } from './Text';
import { Touchable } from './Touchable';

// The picker works in UTC, so that the device's own zone and clock changes cannot shift the value.
const PICKER_TIME_ZONE = 'UTC';
const DEFAULT_WALL_CLOCK = { date: '2000-01-01', time: '12:00' };

export function DateTimeField({ mode, value, onChange, ...fieldProps }: DateTimeFieldProps) {
  const pickerProps = {
    mode,
    timeZoneName: PICKER_TIME_ZONE,
    value: new Date(getTimestamp({ ...DEFAULT_WALL_CLOCK, [mode]: value }, PICKER_TIME_ZONE)),
    onValueChange: (_event: unknown, date: Date) =>
      onChange(getWallClock(date.getTime(), PICKER_TIME_ZONE)[mode]),
  };
  return (
    <Field {...fieldProps}>
      {Platform.OS === 'android' ? (
        <Touchable
          aria-label={fieldProps.label}
          aria-valuetext={value}
          style={inputStyle}
          onPress={() => DateTimePickerAndroid.open(pickerProps)}
        >
          <Text color="textStrong">{mode === 'date' ? dayjs(value).format('ddd D MMM YYYY') : value}</Text>
        </Touchable>
      ) : (
        <DateTimePicker
          {...pickerProps}
          accessibilityLabel={fieldProps.label}
          display="compact"
          themeVariant="dark"
          accentColor={palette.actionText}
          style={styles.picker}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'flex-start' },
});
