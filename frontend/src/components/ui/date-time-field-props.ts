import type { FieldProps } from './Field';

export interface DateTimeFieldProps extends FieldProps {
  mode: 'date' | 'time';
  /** A wall-clock value without a time zone: YYYY-MM-DD or HH:mm. */
  value: string;
  onChange: (value: string) => void;
}
