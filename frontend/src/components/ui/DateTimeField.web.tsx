import type { DateTimeFieldProps } from './date-time-field-props';
import { Field, inputStyle } from './Field';

export function DateTimeField({ mode, value, onChange, ...fieldProps }: DateTimeFieldProps) {
  return (
    <Field {...fieldProps}>
      <input
        type={mode}
        aria-label={fieldProps.label}
        value={value}
        required
        max={mode === 'date' ? '9999-12-31' : undefined}
        onChange={({ target }) => target.value && onChange(target.value)}
        style={{
          ...inputStyle,
          borderStyle: 'solid',
          boxSizing: 'border-box',
          width: '100%',
          colorScheme: 'dark',
          fontFamily: 'system-ui',
        }}
      />
    </Field>
  );
}
