import type { Mutex } from 'async-mutex';
import { millisecondsInMinute } from 'date-fns/constants';

import { readBody } from '../../api/client';
import { isRequestError } from '../../api/errors';
import { applyTransferResult, isTransferCheckDue } from '../../domain/recorder/transferCheck';
import type { Core } from '../core';
import { throttleTask } from '../throttle';
import type { DutyMonitor } from './dutyMonitor';

const RETRY_INTERVAL_MS = 15 * millisecondsInMinute;

/** Checks, while recording, that the phone reaches the server, and the server reaches FMCSA. */
export function startTransferSelfCheck(core: Core, monitor: DutyMonitor, mutex: Mutex): void {
  const { services, session, reportError } = core;

  async function canTransferLogs(driverId: string): Promise<boolean> {
    try {
      const api = session.getApiClient(driverId);
      return (await readBody(api.GET('/roadside/configuration'))).isOperational;
    } catch (error) {
      if (isRequestError(error)) return false;
      throw error;
    }
  }

  const runCheck = throttleTask(services.clock, RETRY_INTERVAL_MS, async (driverId: string) => {
    const isSuccess = await canTransferLogs(driverId);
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
