import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import type { DriveBlocker } from '../../../application/route-risk/driveGate';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useIsDriving } from '../../../hooks/useDrive';
import { useOnForeground } from '../../../hooks/useOnForeground';
import { useRuntime } from '../../../hooks/useRuntime';
import { getGatePrompt, type GateAction, type PromptedBlocker } from './gatePrompts';
import { StatementList } from './StatementList';

/**
 * Starts a drive, and asks for whatever blocks it. The prompts share one sheet, because iOS cannot
 * present a modal while another is closing.
 */
export function StartDrivingButton(): ReactNode {
  const navigation = useNavigation();
  const { reportError, routeRisk, services } = useRuntime();
  const disclaimer = useStore(routeRisk.preview.store, (state) => state.disclaimer);
  const isDriving = useIsDriving();
  const [promptedBlocker, setPromptedBlocker] = useState<PromptedBlocker>('disclaimer');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { action, statements, ...sheetText } = getGatePrompt(promptedBlocker, disclaimer);

  function showOutcome(blocker: DriveBlocker | null): void {
    const hasPrompt = blocker !== null && blocker !== 'previewEnded';
    setIsSheetVisible(hasPrompt);
    if (hasPrompt) setPromptedBlocker(blocker);
    if (!blocker) navigation.navigate('DrivingMode');
  }

  const attempt = useMutation({
    async mutationFn(removeBlocker?: () => Promise<void>) {
      await removeBlocker?.();
      return routeRisk.drive.start();
    },
    onSuccess: showOutcome,
    onError: () => setIsSheetVisible(false),
  });

  const actions: Record<GateAction, () => void> = {
    acceptDisclaimer: () =>
      attempt.mutate(() => routeRisk.gate.acceptDisclaimer(disclaimer.version)),
    requestPermissions: () => attempt.mutate(routeRisk.gate.requestPermissions),
    openAppSettings: () => void services.appLifecycle.openSystemSettings().catch(reportError),
    openLocationSettings: () =>
      void services.appLifecycle.openLocationSettings().catch(reportError),
  };

  useOnForeground(() => {
    const isFixedInSettings = action === 'openAppSettings' || action === 'openLocationSettings';
    if (isSheetVisible && isFixedInSettings) attempt.mutate(undefined);
  });

  return (
    <>
      {attempt.isError && (
        <Banner
          tone="danger"
          title="Driving Mode didn’t start"
          message="Alerts are off. Keep Mileward open and try again."
        />
      )}
      {/* During a drive, `ActiveDriveBar` is directly below and opens Driving Mode. */}
      {(!isDriving || attempt.isPending) && (
        <Button
          label="Start Driving Mode"
          icon="navigation"
          isBusy={attempt.isPending}
          onPress={() => attempt.mutate(undefined)}
        />
      )}
      <ConfirmSheet
        {...sheetText}
        isVisible={isSheetVisible}
        isBusy={attempt.isPending}
        onConfirm={actions[action]}
        onCancel={() => setIsSheetVisible(false)}
      >
        <StatementList statements={statements} />
      </ConfirmSheet>
    </>
  );
}
