import type { Core } from '../core';

/** Registers once per launch, when a driver can receive events. A failure affects nothing else. */
export function startPushRegistration({ entitlements, push, reportError }: Core): void {
  const unsubscribe = entitlements.subscribe(registerPushIfEntitled);

  function registerPushIfEntitled(): void {
    if (!entitlements.get().includes('checkin')) return;
    unsubscribe();
    push.register().catch(reportError);
  }

  registerPushIfEntitled();
}
