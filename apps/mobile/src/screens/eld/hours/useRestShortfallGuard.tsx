import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import type { DutyStatus } from '../../../domain/eld/events';
import type { RestShortfall } from '../../../domain/hours/restMilestones';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSheetState } from '../../../hooks/useSheetState';

interface RestShortfallGuard {
  /** Calls `changeStatus` at once, or after a confirmation if it ends a nearly complete rest. */
  guardStatusChange: (nextStatus: DutyStatus, changeStatus: () => void) => void;
  /** The caller must render it. */
  restShortfallSheet: ReactNode;
}

export function useRestShortfallGuard(): RestShortfallGuard {
  const { hours } = useRuntime();
  const sheet = useSheetState<RestShortfall & { changeStatus: () => void }>();

  function confirmChange(): void {
    sheet.close();
    sheet.content?.changeStatus();
  }

  return {
    guardStatusChange(nextStatus, changeStatus) {
      const shortfall = hours.findRestShortfall(nextStatus);
      if (!shortfall) return changeStatus();
      sheet.open({ ...shortfall, changeStatus });
    },

    restShortfallSheet: sheet.content && (
      <Sheet
        isVisible={sheet.isVisible}
        title={sheet.content.title}
        message={sheet.content.message}
        onDismiss={sheet.close}
        footer={
          <>
            <Button label="Keep resting" onPress={sheet.close} />
            <Button
              label="Change anyway"
              variant="outlined"
              onPress={confirmChange}
              isDisabled={!sheet.isVisible}
            />
          </>
        }
      />
    ),
  };
}
