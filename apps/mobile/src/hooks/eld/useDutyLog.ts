import { useStore } from 'zustand';

import type { DutyLogState } from '../../application/duty-log/logStorage';
import { useRuntime } from '../useRuntime';

export function useDutyLog(): DutyLogState {
  return useStore(useRuntime().dutyLog.store);
}
