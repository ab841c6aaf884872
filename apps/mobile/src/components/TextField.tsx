import { use, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import type { ColorName } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import { ThemeContext, useColors } from '../theme/ThemeContext';
import { FONTS } from '../theme/typography';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

export type TextFieldProps = Readonly<
  Omit<TextInputProps, 'style'> & {
    label: string;
    hint?: string;
    error?: string;
    /** `background` for a field inside a card. */
    fill?: ColorName;
    trailing?: ReactNode;
    ref?: Ref<TextInput>;
  }
>;

export function TextField({
  label,
  hint,
  error,
  fill = 'surface',
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.accent : colors[fill];

  return (
    <View style={styles.field}>
      <AppText variant="label" color="textMuted">
        {label}
      </AppText>
      <View
        style={[
          styles.box,
          { backgroundColor: colors[fill], borderColor: error ? colors.danger : validBorderColor },
        ]}
      >
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.accent}
          keyboardAppearance={use(ThemeContext)}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline, { color: colors.text }]}
        />
        {trailing}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <AppText variant="caption" color="textMuted" style={styles.hint}>
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: { flexDirection: 'row', alignItems: 'center', borderWidth: 2, borderRadius: RADIUS.field },
  // The box's border shows the focus, so the input draws no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: 14,
    fontFamily: FONTS.regular,
    fontSize: 17,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  hint: { marginBottom: 4 },
  multiline: { minHeight: 104, paddingVertical: 14, textAlignVertical: 'top' },
});
