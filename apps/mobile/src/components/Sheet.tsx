import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../theme/metrics';
import { useColors } from '../theme/ThemeContext';
import { AppText } from './AppText';

const SLIDE_DURATION_MS = 250;

type Props = Readonly<{
  isVisible: boolean;
  title: string;
  message?: string;
  /** Called for the backdrop and Android's Back. Without it, only a button closes the sheet. */
  onDismiss?: () => void;
  /** iOS shows one modal at a time, so open the next sheet or modal screen from here. */
  onHidden?: () => void;
  /** False while the content needs drags, as a signature pad does. */
  isScrollEnabled?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}>;

export function Sheet({
  isVisible,
  title,
  message,
  onDismiss,
  onHidden,
  isScrollEnabled,
  footer,
  children,
}: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const durationMs = useReducedMotion() ? 1 : SLIDE_DURATION_MS;

  return (
    <Modal
      isVisible={isVisible}
      aria-label={title}
      onBackdropPress={onDismiss}
      onBackButtonPress={onDismiss}
      onModalHide={onHidden}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      backdropOpacity={0.55}
      statusBarTranslucent
      useNativeDriverForBackdrop
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.keyboardArea, { marginTop: insets.top + SPACING.gap }]}
      >
        <View
          style={[
            styles.sheet,
            { backgroundColor: colors.background, paddingBottom: insets.bottom },
          ]}
        >
          <ScrollView
            scrollEnabled={isScrollEnabled}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            <View style={styles.heading}>
              <AppText role="heading" variant="headline">
                {title}
              </AppText>
              {message ? <AppText color="textMuted">{message}</AppText> : null}
            </View>
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { justifyContent: 'flex-end', margin: 0 },
  keyboardArea: { flexShrink: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  content: { gap: 16, padding: SPACING.screenMargin, paddingTop: 24 },
  heading: { gap: 4 },
  footer: { gap: 8, padding: SPACING.screenMargin, paddingTop: 4 },
});
