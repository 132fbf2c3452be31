import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';
import { palette, radii, sizes, space } from '@/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface Props extends Omit<TextInputProps, 'style'> {
  placeholder: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField(props: Props) {
  return (
    <View style={styles.field}>
      <Icon name="search" size={18} color="textMuted" />
      <TextInput
        aria-label={props.placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        placeholderTextColor={palette.textMuted}
        {...props}
        style={styles.input}
      />
      {props.value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          color="textMuted"
          onPress={() => props.onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderRadius: radii.standard,
    borderWidth: 1,
    borderColor: palette.outline,
    backgroundColor: palette.card,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.target,
    paddingHorizontal: space.sm,
    color: palette.textStrong,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
