import type { ReactNode } from 'react';

import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { hasHeldEntitlement } from '../../../domain/driver';
import { useDeleteLocalData } from '../../../hooks/useDeleteLocalData';
import { useDriver } from '../../../hooks/useDriver';
import { UploadStatusBanner } from './UploadStatusBanner';

const RETAINED_DATA = 'Records that aren’t sent yet.';
const RETAINED_ELD_DATA =
  'Unsent records, inspection drafts and their photos, this phone’s ELD data, and the 8 days of logs you must carry.';

type Props = Readonly<{
  isVisible: boolean;
  isUploading: boolean;
  onClose: () => void;
  onDeleted: () => void;
}>;

export function DeleteLocalDataSheet({
  isVisible,
  isUploading,
  onClose,
  onDeleted,
}: Props): ReactNode {
  const hasLogs = hasHeldEntitlement(useDriver(), 'eld');
  const deletion = useDeleteLocalData();
  return (
    <ConfirmSheet
      isVisible={isVisible}
      title="Delete local data?"
      message="Driving Mode will stop. You stay signed in, and your fleet keeps what you’ve sent."
      confirmLabel="Delete"
      isDestructive
      isBusy={isUploading || deletion.isPending}
      onConfirm={() => deletion.mutate(undefined, { onSuccess: onDeleted })}
      onCancel={onClose}
    >
      <UploadStatusBanner isUploading={isUploading} />
      <ListCard>
        <ListRow
          title="Removed"
          subtitle="Saved hazards, events and scores, past records that are already sent, and your settings."
          leading={<Icon name="trash-can-outline" color="danger" />}
        />
        <ListRow
          title="Kept"
          subtitle={hasLogs ? RETAINED_ELD_DATA : RETAINED_DATA}
          leading={<Icon name="shield-check-outline" color="accent" />}
        />
      </ListCard>
      <ErrorBanner error={deletion.error} />
    </ConfirmSheet>
  );
}
