import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
  type StaticParamList,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { QueryProvider } from '../hooks/QueryProvider';
import { DriverContext } from '../hooks/useDriver';
import { useRuntime } from '../hooks/useRuntime';
import { HomeScreen } from '../screens/home/HomeScreen';
import { ThemeContext, useColors } from '../theme/ThemeContext';
import { EldTabs } from './EldTabs';
import { EldLayout } from './options';
import { ACCOUNT_ROUTES, SIGNED_OUT_ROUTES } from './routes/accountRoutes';
import { CHECK_IN_ROUTES } from './routes/checkInRoutes';
import { DUTY_LOG_ROUTES } from './routes/dutyLogRoutes';
import { HOURS_ROUTES } from './routes/hoursRoutes';
import { INSPECTION_ROUTES } from './routes/inspectionRoutes';
import { RECORDER_ROUTES } from './routes/recorderRoutes';
import { ROADSIDE_ROUTES } from './routes/roadsideRoutes';
import { ROUTE_RISK_ROUTES } from './routes/routeRiskRoutes';
import { SignedInLayout } from './SignedInLayout';

const SignedOutStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  screens: SIGNED_OUT_ROUTES,
});

const SignedInStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: SignedInLayout,
  screens: {
    Home: HomeScreen,
    Eld: { screen: EldTabs, layout: EldLayout },
    ...ACCOUNT_ROUTES,
    ...ROUTE_RISK_ROUTES,
    ...HOURS_ROUTES,
    ...DUTY_LOG_ROUTES,
    ...RECORDER_ROUTES,
    ...INSPECTION_ROUTES,
    ...ROADSIDE_ROUTES,
    ...CHECK_IN_ROUTES,
  },
});

declare global {
  namespace ReactNavigation {
    interface RootParamList
      extends StaticParamList<typeof SignedOutStack>, StaticParamList<typeof SignedInStack> {}
  }
}

const SignedOutNavigation = createStaticNavigation(SignedOutStack);
const SignedInNavigation = createStaticNavigation(SignedInStack);

function useNavigationTheme(): Theme {
  const { background } = useColors();
  const baseTheme = use(ThemeContext) === 'dark' ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background } };
}

export function RootNavigator(): ReactNode {
  const driver = useStore(useRuntime().session.store, (state) => state.driver);
  const theme = useNavigationTheme();
  return (
    <QueryProvider key={driver?.id} driverId={driver?.id}>
      <DriverContext value={driver}>
        {driver ? <SignedInNavigation theme={theme} /> : <SignedOutNavigation theme={theme} />}
      </DriverContext>
    </QueryProvider>
  );
}
