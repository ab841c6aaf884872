import type { Mutex } from 'async-mutex';

import { isRequestError } from '../../api/errors';
import { applyTransferResult, isTransferCheckDue } from '../../domain/recorder/transferCheck';
import type { Core } from '../core';
import { throttleTask } from '../throttle';
import type { DutyMonitor } from './dutyMonitor';

const RETRY_INTERVAL_MS = 15 * 60_000;

/** Checks, while recording, that the server through which logs go to an officer is reachable. */
export function startTransferSelfCheck(core: Core, monitor: DutyMonitor, mutex: Mutex): void {
  const { services, session, reportError } = core;

  async function isServerReachable(driverId: string): Promise<boolean> {
    try {
      await session.getApiClient(driverId).GET('/health');
      return true;
    } catch (error) {
      if (isRequestError(error)) return false;
      throw error;
    }
  }

  const runCheck = throttleTask(services.clock, RETRY_INTERVAL_MS, async (driverId: string) => {
    const isSuccess = await isServerReachable(driverId);
    await mutex.runExclusive(() =>
      monitor.updateState(({ transferCheck, observedAtMs }) => ({
        transferCheck: applyTransferResult(transferCheck, isSuccess, observedAtMs),
      })),
    );
  });

  monitor.store.subscribe(({ state }, previous) => {
    const driver = session.getDriver();
    if (!driver || state.observedAtMs === previous.state.observedAtMs) return;
    if (isTransferCheckDue(state.transferCheck, state.observedAtMs)) {
      runCheck(driver.id).catch(reportError);
    }
  });
}
