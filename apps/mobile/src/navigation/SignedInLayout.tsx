import type { ReactElement, ReactNode } from 'react';

import { AccountPrompts } from '../screens/account/AccountPrompts';
import { NewEventNotice } from '../screens/check-in/NewEventNotice';
import { CertificationReminder } from '../screens/eld/certify/CertificationReminder';
import { RecorderPrompts } from '../screens/eld/recorder/RecorderPrompts';
import { RoadsideLockGate } from '../screens/eld/roadside/RoadsideLockGate';
import { ActiveDriveBar } from '../screens/route-risk/driving/ActiveDriveBar';

/** What can appear on any screen of a signed-in driver. */
export function SignedInLayout({ children }: Readonly<{ children: ReactNode }>): ReactElement {
  return (
    <RoadsideLockGate>
      {children}
      <ActiveDriveBar />
      <NewEventNotice />
      <RecorderPrompts />
      <CertificationReminder />
      <AccountPrompts />
    </RoadsideLockGate>
  );
}
