import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { palette } from '@/theme';
import { Field, type FieldProps, inputStyle } from './Field';

export interface TextFieldProps extends FieldProps, TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, errorMessage, style, ...props }: TextFieldProps) {
  return (
    <Field label={label} hint={hint} errorMessage={errorMessage}>
      <TextInput
        aria-label={label}
        keyboardAppearance="dark"
        placeholderTextColor={palette.textMuted}
        selectionColor={palette.actionText}
        {...props}
        style={[
          inputStyle,
          props.multiline && styles.multiline,
          Boolean(errorMessage) && styles.invalid,
          style,
        ]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  invalid: { borderColor: palette.dangerText },
});
