import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { ActivityScreen } from '../screens/check-in/ActivityScreen';
import { PerformanceScreen } from '../screens/check-in/performance/PerformanceScreen';
import { buildTabOptions, TAB_NAVIGATOR_CONFIG } from './options';

export const CheckInTabs = createBottomTabNavigator({
  ...TAB_NAVIGATOR_CONFIG,
  screens: {
    Activity: { screen: ActivityScreen, options: buildTabOptions('Activity', 'play-box-outline') },
    Performance: {
      screen: PerformanceScreen,
      options: buildTabOptions('Performance', 'chart-line'),
    },
  },
});
