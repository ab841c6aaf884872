import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '../../hooks/useRuntime';
import { PasswordSheet } from './PasswordSheet';

export function AccountPrompts(): ReactNode {
  const tokenStatus = useStore(useRuntime().session.store, (state) => state.tokenStatus);
  return tokenStatus === 'refused' && <PasswordPrompt />;
}

/** Asks once per refusal. After "Later", `AccountBanners` offers the sheet. */
function PasswordPrompt(): ReactNode {
  const [isDismissed, setIsDismissed] = useState(false);
  return <PasswordSheet isRequested={!isDismissed} onClose={() => setIsDismissed(true)} />;
}
