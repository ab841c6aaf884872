import type { ReactNode } from 'react';

import { Banner } from '../../../../components/Banner';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { useRuntime } from '../../../../hooks/useRuntime';

type Props = Readonly<{ isVisible: boolean; onClose: () => void }>;

export function CameraDeniedSheet({ isVisible, onClose }: Props): ReactNode {
  const { services, reportError } = useRuntime();

  function openSettings(): void {
    onClose();
    services.appLifecycle.openSystemSettings().catch(reportError);
  }

  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Camera access is off"
      message="Turn on Camera for Mileward in Settings to photograph a defect. Your inspection is saved."
      confirmLabel="Open Settings"
      cancelLabel="Not now"
      onConfirm={openSettings}
      onCancel={onClose}
    >
      <Banner
        icon="image-multiple-outline"
        title="You can still choose photos that you already have, or submit without one."
      />
    </ConfirmSheet>
  );
}
