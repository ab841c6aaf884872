import type { Core } from './core';

// An endpoint that keeps failing while others succeed must not start a catch-up loop.
const MIN_RECOVERY_INTERVAL_MS = 30_000;

/** Uploads and refetches now, and again whenever the server may have become reachable. */
export function startSyncTriggers(core: Core): void {
  const { connectivity, entitlements, liveUpdates, outbox, session, reportError } = core;
  const { appLifecycle, clock, network } = core.services;
  let synchronizedAtMs = -Infinity;

  function synchronizeData(): void {
    synchronizedAtMs = clock.getMonotonicMs();
    outbox.retryNow().catch(reportError);
    if (!session.getDriver()) return;
    // Some networks block WebSockets, so the refetch does not wait for the socket.
    liveUpdates.catchUp();
    if (session.store.getState().tokenStatus === 'valid') liveUpdates.connect();
  }

  liveUpdates.subscribe('driver', () => void session.refreshDriver().catch(reportError));
  entitlements.subscribe(() => void outbox.retryNow().catch(reportError));
  session.onSignIn(async () => synchronizeData());
  session.store.subscribe(({ driver, tokenStatus }, previousState) => {
    if (!driver || tokenStatus !== 'valid') liveUpdates.disconnect();
    else if (previousState.tokenStatus !== 'valid') synchronizeData();
  });
  appLifecycle.onForeground(synchronizeData);
  network.onChange((isConnected) => {
    if (isConnected) synchronizeData();
  });
  connectivity.store.subscribe((state, previousState) => {
    const hasRecovered = state.isOnline && !previousState.isOnline;
    if (hasRecovered && clock.getMonotonicMs() - synchronizedAtMs > MIN_RECOVERY_INTERVAL_MS) {
      synchronizeData();
    }
  });
  core.locationFeed.onFixes(outbox.flushIfRetryIsDue);
  synchronizeData();
}
