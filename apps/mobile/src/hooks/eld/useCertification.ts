import { useMemo } from 'react';

import { listCertificationDays, type DayCertification } from '../../domain/eld/certification';
import { getDayIndex } from '../../domain/logDays';
import { useDriver } from '../useDriver';
import { useEntitlement } from '../useEntitlement';
import { useLogNowMs } from '../useNowMs';
import { useDutyLog } from './useDutyLog';

/** Oldest first, ending with today. Empty while the log may be incomplete or the tool is locked. */
export function useCertificationDays(): DayCertification[] {
  const { timezone } = useDriver();
  const { log, history, retentionStartMs } = useDutyLog();
  const canCertify = useEntitlement('eld') && history === 'restored';
  const todayIndex = getDayIndex(useLogNowMs(60_000), timezone);
  return useMemo(() => {
    const days = canCertify ? listCertificationDays(log, todayIndex, timezone) : [];
    return days.filter(({ startMs }) => startMs >= (retentionStartMs ?? 0));
  }, [canCertify, log, todayIndex, timezone, retentionStartMs]);
}

/** The finished days that await a signature, oldest first. */
export function useUncertifiedDays(): DayCertification[] {
  return useCertificationDays().filter((day) => !day.isToday && day.status !== 'certified');
}
