import { useState, type ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import type { DutyStatus } from '../../../domain/eld/events';
import type { RestShortfall } from '../../../domain/hours/restMilestones';
import { useRuntime } from '../../../hooks/useRuntime';

interface RestShortfallGuard {
  /** Calls `changeStatus` at once, or after a confirmation if it ends a nearly complete rest. */
  guardStatusChange: (nextStatus: DutyStatus, changeStatus: () => void) => void;
  /** The caller must render it. */
  restShortfallSheet: ReactNode;
}

export function useRestShortfallGuard(): RestShortfallGuard {
  const { hours } = useRuntime();
  // `request` outlives `isVisible`, so that the sheet keeps its text while it closes.
  const [request, setRequest] = useState<RestShortfall & { changeStatus: () => void }>();
  const [isVisible, setIsVisible] = useState(false);
  const closeSheet = (): void => setIsVisible(false);

  function confirmChange(): void {
    closeSheet();
    request?.changeStatus();
  }

  return {
    guardStatusChange(nextStatus, changeStatus) {
      const shortfall = hours.findRestShortfall(nextStatus);
      if (!shortfall) return changeStatus();
      setRequest({ ...shortfall, changeStatus });
      setIsVisible(true);
    },

    restShortfallSheet: request && (
      <Sheet
        isVisible={isVisible}
        title={request.title}
        message={request.message}
        onDismiss={closeSheet}
        footer={
          <>
            <Button label="Keep resting" onPress={closeSheet} />
            <Button
              label="Change anyway"
              variant="outlined"
              onPress={confirmChange}
              isDisabled={!isVisible}
            />
          </>
        }
      />
    ),
  };
}
