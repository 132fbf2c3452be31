import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { palette, radii, sizes, space } from '@/theme';
import { ErrorText } from './ErrorText';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  errorMessage?: string | null;
}

/** The label, hint and error around a form control. */
export function Field({ label, hint, errorMessage, children }: FieldProps & { children: ReactNode }) {
  return (
    <View style={styles.field}>
      <Text variant="label">{label}</Text>
      {children}
      {hint && !errorMessage ? <Text variant="caption">{hint}</Text> : null}
      <ErrorText message={errorMessage} />
    </View>
  );
}

export const inputStyle = {
  minHeight: sizes.target,
  padding: space.md,
  borderRadius: radii.standard,
  borderWidth: 1,
  borderColor: palette.outline,
  backgroundColor: palette.card,
  color: palette.textStrong,
  fontSize: 16,
} as const;

const styles = StyleSheet.create({
  field: { gap: 6 },
});
