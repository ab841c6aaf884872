import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { useRuntime } from '../../../hooks/useRuntime';
import { UncertifiedDaysNotice } from '../../eld/certify/UncertifiedDaysNotice';
import { UploadStatusBanner } from './UploadStatusBanner';

type Props = Readonly<{ isVisible: boolean; isUploading: boolean; onClose: () => void }>;

export function SignOutSheet({ isVisible, isUploading, onClose }: Props): ReactNode {
  const signOut = useMutation({ mutationFn: useRuntime().session.signOut });
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Sign out?"
      message="Voice alerts will stop. You’ll need signal to sign in again."
      confirmLabel="Sign out"
      isBusy={isUploading || signOut.isPending}
      onConfirm={signOut.mutate}
      onCancel={onClose}
    >
      <UploadStatusBanner isUploading={isUploading} />
      <UncertifiedDaysNotice onOpen={onClose} />
      <ErrorBanner error={signOut.error} />
    </ConfirmSheet>
  );
}
