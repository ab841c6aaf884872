import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIGHT_COLORS } from '../theme/colors';
import { RADIUS } from '../theme/metrics';
import { ThemeContext, useColors } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { FieldError } from './FieldError';
import { useNativeComponents } from './native/NativeComponents';

type Props = Readonly<{
  /** A PNG data URL with dark ink on a transparent background, or null while unsigned. */
  value: string | null;
  onChange: (value: string | null) => void;
  /** A surrounding scroll view must not scroll while this is true. */
  onDrawingChange: (isDrawing: boolean) => void;
  error?: string;
}>;

/** The pad is light in both themes, so that the stored image always has dark ink. */
export function SignatureField({ value, onChange, onDrawingChange, error }: Props): ReactNode {
  const { SignaturePad } = useNativeComponents();
  const colors = useColors();
  const [clearCount, setClearCount] = useState(0);

  function clearSignature(): void {
    setClearCount(clearCount + 1);
    onChange(null);
  }

  return (
    <View style={styles.field}>
      <ThemeContext value="light">
        <View style={[styles.box, { borderColor: error ? colors.danger : LIGHT_COLORS.surface }]}>
          {!value && (
            <AppText aria-hidden color="textMuted" isCentered>
              Sign here with your finger
            </AppText>
          )}
          <View role="group" aria-label="Signature pad" style={StyleSheet.absoluteFill}>
            <SignaturePad
              key={clearCount}
              signature={value}
              inkColor={LIGHT_COLORS.text}
              onSign={onChange}
              onDrawingChange={onDrawingChange}
            />
          </View>
          {value ? (
            <Button
              label="Clear"
              accessibilityLabel="Clear signature"
              variant="text"
              size="compact"
              onPress={clearSignature}
              style={styles.clearButton}
            />
          ) : null}
        </View>
      </ThemeContext>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    height: 150,
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: RADIUS.field,
    backgroundColor: LIGHT_COLORS.surface,
    overflow: 'hidden',
  },
  clearButton: { position: 'absolute', top: 0, right: 0, paddingHorizontal: 16 },
});
