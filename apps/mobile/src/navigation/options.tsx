import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement, ReactNode } from 'react';

import { Icon, type IconName } from '../components/Icon';
import { EntitlementGate } from '../screens/home/EntitlementGate';
import { PreviewGate } from '../screens/route-risk/PreviewGate';
import { TabBar } from './TabBar';

type LayoutProps = Readonly<{ children: ReactNode }>;

/**
 * A form slides up like a modal but stays in the stack: over a native modal, iOS would refuse to
 * present the sheets that the app root opens, such as the ELD's stop prompt.
 */
export const MODAL_OPTIONS: NativeStackNavigationOptions = {
  animation: 'slide_from_bottom',
  gestureEnabled: false,
};

export const TAB_NAVIGATOR_CONFIG = {
  // Back leaves the tool, whichever tab is open.
  backBehavior: 'none',
  screenOptions: { headerShown: false },
  tabBar: (props: BottomTabBarProps): ReactNode => <TabBar {...props} />,
} as const;

export function buildTabOptions(title: string, icon: IconName): BottomTabNavigationOptions {
  return {
    title,
    tabBarIcon: ({ focused }) => <Icon name={icon} color={focused ? 'accent' : 'textMuted'} />,
  };
}

export function EldLayout({ children }: LayoutProps): ReactElement {
  return <EntitlementGate tool="eld">{children}</EntitlementGate>;
}

export function CheckInLayout({ children }: LayoutProps): ReactElement {
  return <EntitlementGate tool="checkin">{children}</EntitlementGate>;
}

export function PreviewLayout({ children }: LayoutProps): ReactElement {
  return <PreviewGate>{children}</PreviewGate>;
}
