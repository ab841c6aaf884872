import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { MAP_CONTROL_SHADOW } from '../../../theme/mapColors';
import { MAX_CONTENT_WIDTH, RADIUS, SPACING } from '../../../theme/metrics';
import { useColors } from '../../../theme/ThemeContext';
import { StartDrivingButton } from '../driving/StartDrivingButton';

export const SIDE_PANEL_WIDTH = 380;

type Props = Readonly<{
  isOverMap: boolean;
  onHeightChange: (height: number) => void;
  children: ReactNode;
}>;

/** The sheet under the map and the list. It stays mounted, so the button's sheets stay open. */
export function MapPanel({ isOverMap, onHeightChange, children }: Props): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  return (
    <View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[
        styles.panel,
        {
          backgroundColor: colors.background,
          borderColor: colors.divider,
          paddingBottom: insets.bottom + SPACING.gap,
        },
        Boolean(children) && styles.raised,
        isOverMap &&
          isWideLayout && [styles.sidePanel, { left: insets.left + SPACING.screenMargin }],
      ]}
    >
      {children ? (
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : null}
      <StartDrivingButton />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    alignSelf: 'center',
    gap: SPACING.gap,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    maxHeight: '78%',
    paddingHorizontal: SPACING.screenMargin,
    paddingTop: 8,
  },
  raised: {
    paddingTop: 20,
    // The shadow is invisible in the dark theme.
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: MAP_CONTROL_SHADOW,
  },
  sidePanel: { position: 'absolute', bottom: 0, width: SIDE_PANEL_WIDTH },
  content: { gap: SPACING.gap },
});
