import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { useIsMoving } from '../../hooks/useIsMoving';
import { useRuntime } from '../../hooks/useRuntime';
import { PasswordSheet } from './PasswordSheet';

export function AccountBanners(): ReactNode {
  const tokenStatus = useStore(useRuntime().session.store, (state) => state.tokenStatus);
  if (tokenStatus === 'valid') return null;
  if (tokenStatus === 'refused') return <ExpiredSignInBanner />;
  return (
    <Banner
      tone="warning"
      icon="account-off-outline"
      title="Your fleet turned off this account"
      message="Records on this phone are still sent. Ask your fleet if this is a mistake."
    />
  );
}

function ExpiredSignInBanner(): ReactNode {
  const isMoving = useIsMoving();
  const [isSheetRequested, setIsSheetRequested] = useState(false);
  const action = { label: 'Enter password', onPress: () => setIsSheetRequested(true) };
  return (
    <>
      <Banner
        tone="warning"
        icon="lock-alert-outline"
        title="Your sign-in expired"
        message="Records aren’t being sent."
        action={isMoving ? undefined : action}
      />
      <PasswordSheet isRequested={isSheetRequested} onClose={() => setIsSheetRequested(false)} />
    </>
  );
}
