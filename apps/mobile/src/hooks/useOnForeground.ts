import { useEffect, useEffectEvent } from 'react';

import { useRuntime } from './useRuntime';

/** Calls `listener` each time the driver returns to the app, for example from the Settings app. */
export function useOnForeground(listener: () => void): void {
  const { appLifecycle } = useRuntime().services;
  const notifyListener = useEffectEvent(listener);
  useEffect(() => appLifecycle.onForeground(() => notifyListener()), [appLifecycle]);
}
