import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../../components/Banner';
import { formatCount } from '../../../domain/text';
import { useRuntime } from '../../../hooks/useRuntime';
import { useUnsentRecords } from '../../../hooks/useUnsentRecords';

const PENDING_MESSAGE =
  'Your records stay on this phone until they’re sent. Don’t uninstall the app.';
const REFUSED_TOKEN_MESSAGE =
  'Your sign-in expired, so nothing is sent until you enter your password on this phone.';

export function UploadStatusBanner({ isUploading }: Readonly<{ isUploading: boolean }>): ReactNode {
  const { data: unsent } = useUnsentRecords();
  const tokenStatus = useStore(useRuntime().session.store, (state) => state.tokenStatus);
  if (!unsent) return null;
  if (unsent.recordCount === 0) {
    return <Banner tone="accent" icon="cloud-check-outline" title="All your records are sent" />;
  }
  const countText = formatCount(unsent.recordCount, 'record');
  if (isUploading) return <Banner icon="cloud-upload-outline" title={`Sending ${countText}…`} />;
  return (
    <Banner
      tone="warning"
      icon="cloud-upload-outline"
      title={`${countText} not sent yet`}
      message={tokenStatus === 'refused' ? REFUSED_TOKEN_MESSAGE : PENDING_MESSAGE}
    />
  );
}
