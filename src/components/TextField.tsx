import { useState, type ReactElement, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { createThemedStyles, fonts, radii, sizes, spacing, useTheme } from '../theme';
import { Text } from './Text';

export interface BareInputProps extends TextInputProps {
  ref?: Ref<TextInput>;
}

/** A text input with the theme's font and colours, and no frame. */
export function BareInput({ style, ...inputProps }: BareInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const styles = useStyles();
  return (
    <TextInput
      placeholderTextColor={colors.textTertiary}
      selectionColor={colors.accent}
      keyboardAppearance={scheme}
      {...inputProps}
      style={[styles.bareInput, style]}
    />
  );
}

export interface TextFieldProps extends BareInputProps {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(error);
  return (
    <View style={styles.container}>
      {!isLabelHidden && (
        <Text variant="secondary" style={styles.label}>
          {label}
        </Text>
      )}
      <BareInput
        aria-label={label}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.field,
          inputProps.multiline && styles.multilineField,
          isFocused && styles.focusedField,
          error !== undefined && styles.invalidField,
          style,
        ]}
      />
      {error !== undefined && (
        <Text variant="preview" color="destructive" role="alert">
          {error}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bareInput: { fontFamily: fonts.regular, fontSize: 16, color: colors.textPrimary, padding: 0 },
  container: { gap: spacing.sm },
  label: { fontFamily: fonts.medium },
  field: {
    minHeight: sizes.control,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.controlBorder,
    backgroundColor: colors.inset,
  },
  multilineField: { minHeight: 96, maxHeight: 220, lineHeight: 22, textAlignVertical: 'top' },
  focusedField: { borderColor: colors.textPrimary },
  invalidField: { borderColor: colors.destructive },
}));
