import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { AppText } from '../components/AppText';
import { Touchable } from '../components/Touchable';
import { useIsWideLayout } from '../hooks/useIsWideLayout';
import { MAX_CONTENT_WIDTH, RADIUS } from '../theme/metrics';
import { useColors } from '../theme/ThemeContext';

export function TabBar({ state, descriptors, navigation }: Readonly<BottomTabBarProps>): ReactNode {
  const colors = useColors();
  const isWide = useIsWideLayout();
  return (
    <SafeAreaView edges={['bottom', 'left', 'right']} style={{ backgroundColor: colors.surface }}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { title, tabBarIcon } = descriptors[route.key]?.options ?? {};
          const isFocused = index === state.index;
          const color = isFocused ? 'accent' : 'textMuted';
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-selected={isFocused}
              onPress={() => navigation.navigate(route.name)}
              style={[styles.tab, isWide && styles.wideTab]}
            >
              <View
                style={[
                  styles.indicator,
                  isWide && styles.wideIndicator,
                  { backgroundColor: isFocused ? colors.accentSoft : colors.surface },
                ]}
              >
                {tabBarIcon?.({ focused: isFocused, color: colors[color], size: 24 })}
              </View>
              <AppText
                variant="badge"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                adjustsFontSizeToFit
              >
                {title}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 10 },
  // A phone in landscape has little height, so the label moves beside the icon.
  wideTab: { flexDirection: 'row', justifyContent: 'center', gap: 4, paddingBottom: 8 },
  wideIndicator: { width: 40 },
  indicator: {
    width: 60,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
});
