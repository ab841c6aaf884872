import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppSizeContext } from '../hooks/useIsWideLayout';
import { MAX_CONTENT_WIDTH, SPACING } from '../theme/metrics';
import { useColors } from '../theme/ThemeContext';

// Room below a focused field, for its error message or button.
const FIELD_CLEARANCE = 96;
// In a shorter window, a footer above the keyboard would leave no room for the field.
const MIN_HEIGHT_FOR_STICKY_FOOTER = 640;

/** The `contentContainerStyle` of a list that scrolls by itself. */
export const SCREEN_CONTENT_STYLE = {
  flexGrow: 1,
  gap: SPACING.gap,
  paddingHorizontal: SPACING.screenMargin,
  paddingBottom: SPACING.screenMargin,
};

type Props = Readonly<{
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard, for the main action. */
  footer?: ReactNode;
  /** False when `children` is a virtualized list or fills the screen. */
  isScrollable?: boolean;
  /** False while the content needs drags, as a signature pad does. */
  isScrollEnabled?: boolean;
  /** Lifts the width limit, for a two-column layout. */
  isFullWidth?: boolean;
  refreshControl?: ScrollViewProps['refreshControl'];
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
}>;

/** The frame of a screen: safe areas, width limit, scrolling and keyboard avoidance. */
export function Screen({
  header,
  footer,
  isScrollable = true,
  isScrollEnabled,
  isFullWidth = false,
  refreshControl,
  scrollRef,
  children,
}: Props): ReactNode {
  const colors = useColors();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  const appHeight = use(AppSizeContext).height;
  const [columnBottom, setColumnBottom] = useState(appHeight);
  const [footerHeight, setFooterHeight] = useState(0);
  const isFooterSticky = Boolean(footer) && appHeight >= MIN_HEIGHT_FOR_STICKY_FOOTER;

  return (
    <SafeAreaView
      edges={hasTabBar ? ['top', 'left', 'right'] : undefined}
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      <View
        style={[styles.fill, !isFullWidth && styles.column]}
        onLayout={({ nativeEvent: { layout } }) => setColumnBottom(layout.y + layout.height)}
      >
        {header}
        {isScrollable ? (
          <KeyboardAwareScrollView
            ref={scrollRef}
            scrollEnabled={isScrollEnabled}
            bottomOffset={FIELD_CLEARANCE + (isFooterSticky ? footerHeight : 0)}
            keyboardDismissMode="interactive"
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControl}
            contentContainerStyle={SCREEN_CONTENT_STYLE}
          >
            {children}
          </KeyboardAwareScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? (
          <KeyboardStickyView
            enabled={isFooterSticky}
            // The keyboard covers the bottom inset and any bar below the screen first.
            offset={{ opened: appHeight - columnBottom }}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { backgroundColor: colors.background }]}
          >
            {footer}
          </KeyboardStickyView>
        ) : null}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  footer: {
    gap: 8,
    paddingHorizontal: SPACING.screenMargin,
    paddingTop: 8,
    paddingBottom: SPACING.gap,
  },
});
