import type { NavigationState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AccountPrompts } from '../screens/account/AccountPrompts';
import { NewEventNotice } from '../screens/check-in/NewEventNotice';
import { CertificationReminder } from '../screens/eld/certify/CertificationReminder';
import { RecorderPrompts } from '../screens/eld/recorder/RecorderPrompts';
import { RoadsideLockGate } from '../screens/eld/roadside/RoadsideLockGate';
import { ActiveDriveBar } from '../screens/route-risk/driving/ActiveDriveBar';

type Props = Readonly<{ state: NavigationState; children: ReactNode }>;

/** What can appear on any screen of a signed-in driver. */
export function SignedInLayout({ state, children }: Props): ReactElement {
  const routeName = state.routes[state.index]?.name;
  return (
    <RoadsideLockGate>
      {/* Its own provider: above the bar, a screen needs no bottom inset. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
      {routeName !== 'DrivingMode' && <ActiveDriveBar />}
      <NewEventNotice />
      <RecorderPrompts />
      <CertificationReminder />
      <AccountPrompts />
    </RoadsideLockGate>
  );
}
