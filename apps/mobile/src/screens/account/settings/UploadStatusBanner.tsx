import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { formatCount } from '../../../domain/text';
import { useUnsentRecords } from '../../../hooks/useUnsentRecords';

export function UploadStatusBanner({ isUploading }: Readonly<{ isUploading: boolean }>): ReactNode {
  const { data: unsent } = useUnsentRecords();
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
      message="Your records stay on this phone until they’re sent. Don’t uninstall the app."
    />
  );
}
