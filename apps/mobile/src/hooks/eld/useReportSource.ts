import { keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getRoadsideRange } from '../../domain/eld/report/dateRanges';
import type { ReportSource } from '../../domain/eld/report/logReport';
import { getInstantMs, getIsoDate } from '../../domain/timeZone';
import { useDriver } from '../useDriver';
import { useLocalQuery } from '../useLocalQuery';
import { useLogNowMs } from '../useNowMs';
import { useRuntime } from '../useRuntime';
import { useDutyLog } from './useDutyLog';

const REFRESH_INTERVAL_MS = 15_000;

interface ReportSourceResult {
  /** Undefined until the device's log is read. */
  source: ReportSource | undefined;
  error: unknown;
  retry: () => void;
}

/** What Roadside View shows, read entirely from the phone. */
export function useReportSource(): ReportSourceResult {
  const { dutyLog } = useRuntime();
  const driver = useDriver();
  const driverLog = useDutyLog().log;
  const nowMs = useLogNowMs(REFRESH_INTERVAL_MS);
  const fromDate = getRoadsideRange(getIsoDate(nowMs, driver.timezone)).from;
  const {
    data: deviceLog,
    error,
    refetch,
  } = useLocalQuery(
    ['roadsideDeviceLog', fromDate],
    () => dutyLog.readDeviceLog(driver.fleetId, getInstantMs(fromDate, driver.timezone)),
    { placeholderData: keepPreviousData },
  );

  // The position and the engine reading change every second, so they are sampled, not observed.
  const source = useMemo(
    () => deviceLog && { ...dutyLog.getPositionContext(), driver, driverLog, deviceLog, nowMs },
    [deviceLog, driver, driverLog, dutyLog, nowMs],
  );

  return { source, error, retry: () => void refetch() };
}
