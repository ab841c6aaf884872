import type { NavigationState } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { AccountPrompts } from '../screens/account/AccountPrompts';
import { NewEventNotice } from '../screens/check-in/NewEventNotice';
import { CertificationReminder } from '../screens/eld/certify/CertificationReminder';
import { RecorderPrompts } from '../screens/eld/recorder/RecorderPrompts';
import { RoadsideLockGate } from '../screens/eld/roadside/RoadsideLockGate';
import { ActiveDriveBar } from '../screens/route-risk/driving/ActiveDriveBar';
import { ThemeContext } from '../theme/ThemeContext';

type Props = Readonly<{ state: NavigationState; children: ReactNode }>;

/** What can appear on any screen of a signed-in driver. */
export function SignedInLayout({ state, children }: Props): ReactElement {
  const scheme = use(ThemeContext);
  const isDrivingModeOpen = state.routes[state.index]?.name === 'DrivingMode';
  return (
    <RoadsideLockGate>
      {/* Its own provider: above the bar, a screen needs no bottom inset. */}
      <SafeAreaProvider>{children}</SafeAreaProvider>
      {!isDrivingModeOpen && <ActiveDriveBar />}
      <NewEventNotice />
      {/* Driving Mode is always dark, and a light sheet over it would glare at night. */}
      <ThemeContext value={isDrivingModeOpen ? 'dark' : scheme}>
        <RecorderPrompts />
        <AccountPrompts />
      </ThemeContext>
      <CertificationReminder />
    </RoadsideLockGate>
  );
}
