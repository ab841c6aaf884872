import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { CertifyLogsScreen } from '../screens/eld/certify/CertifyLogsScreen';
import { HoursScreen } from '../screens/eld/hours/HoursScreen';
import { InspectionListScreen } from '../screens/eld/inspections/InspectionListScreen';
import { RoadsideScreen } from '../screens/eld/roadside/RoadsideScreen';
import { buildTabOptions, TAB_NAVIGATOR_CONFIG } from './options';

export const EldTabs = createBottomTabNavigator({
  ...TAB_NAVIGATOR_CONFIG,
  screens: {
    Hours: { screen: HoursScreen, options: buildTabOptions('Hours', 'timer-outline') },
    Inspections: {
      screen: InspectionListScreen,
      options: buildTabOptions('Inspections', 'clipboard-check-outline'),
    },
    Certify: { screen: CertifyLogsScreen, options: buildTabOptions('Certify', 'draw') },
    Roadside: {
      screen: RoadsideScreen,
      options: buildTabOptions('Roadside', 'police-badge-outline'),
    },
  },
});
