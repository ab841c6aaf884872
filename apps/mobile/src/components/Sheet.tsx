import { use, useId, useLayoutEffect, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../theme/metrics';
import { useColors } from '../theme/ThemeContext';
import { AppText } from './AppText';
import { WindowInsetsContext } from './RootView';
import { canPresentSheet, SheetStackContext } from './sheetStack';

const SLIDE_DURATION_MS = 250;

type Props = Readonly<{
  isVisible: boolean;
  /** Stays in front of sheets that open later. */
  isUrgent?: boolean;
  title: string;
  message?: string;
  /** Handles the backdrop, Back and VoiceOver's escape. Without it, only a button closes the sheet. */
  onDismiss?: () => void;
  /** Called once the sheet has closed. Open a system dialog or leave the screen from here. */
  onHidden?: () => void;
  /** False while the content needs drags, as a signature pad does. */
  isScrollEnabled?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}>;

/**
 * One sheet shows at a time: a newer one replaces it until that closes. `children` are unmounted
 * meanwhile, so keep input state, and any further sheet, in the component that renders this one.
 */
export function Sheet({
  isVisible,
  isUrgent = false,
  title,
  message,
  onDismiss,
  onHidden,
  isScrollEnabled,
  footer,
  children,
}: Props): ReactNode {
  const colors = useColors();
  const insets = use(WindowInsetsContext);
  const { width, height } = useWindowDimensions();
  const durationMs = useReducedMotion() ? 1 : SLIDE_DURATION_MS;
  const id = useId();
  const stack = use(SheetStackContext);
  const canPresent = useStore(stack.store, (state) => canPresentSheet(state, id));

  useLayoutEffect(
    () => (isVisible ? stack.addRequest({ id, isUrgent }) : undefined),
    [stack, id, isVisible, isUrgent],
  );
  useLayoutEffect(() => () => stack.markDismissed(id), [stack, id]);

  function handleHide(): void {
    stack.markDismissed(id);
    if (!isVisible) onHidden?.();
  }

  return (
    <Modal
      isVisible={isVisible && canPresent}
      aria-label={title}
      customBackdrop={
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={styles.backdrop} />
      }
      onBackButtonPress={onDismiss}
      onModalWillShow={() => stack.markPresented(id)}
      onModalHide={handleHide}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={durationMs}
      deviceWidth={width}
      deviceHeight={height}
      backdropOpacity={0.55}
      // By default an iPhone rotates to portrait for a modal.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      statusBarTranslucent
      useNativeDriverForBackdrop
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.keyboardArea, { marginTop: insets.top + SPACING.gap }]}
      >
        <View
          testID="sheet"
          onAccessibilityEscape={onDismiss}
          style={[
            styles.sheet,
            {
              backgroundColor: colors.background,
              borderColor: colors.divider,
              paddingBottom: insets.bottom,
            },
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
  backdrop: { flex: 1, backgroundColor: 'black' },
  modal: { justifyContent: 'flex-end', margin: 0 },
  keyboardArea: { flexShrink: 1, alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  sheet: {
    flexShrink: 1,
    // In the dark theme, the sheet and the dimmed screen have nearly the same color.
    borderWidth: 1,
    borderBottomWidth: 0,
    marginHorizontal: -1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    overflow: 'hidden',
  },
  content: { gap: 16, padding: SPACING.screenMargin, paddingTop: 24 },
  heading: { gap: 4 },
  footer: { gap: 8, padding: SPACING.screenMargin, paddingTop: 4 },
});
