import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { getInspectionSyncState, type Inspection } from '../../../domain/inspections/inspection';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSyncStates } from '../../../hooks/useSyncStates';

export function RejectedUploadBanner({
  inspection,
}: Readonly<{ inspection: Inspection }>): ReactNode {
  const getRecordState = useSyncStates();
  const retry = useMutation({ mutationFn: useRuntime().account.retryUnsentRecords });
  if (getInspectionSyncState(inspection, getRecordState) !== 'rejected') return null;
  const subject = getRecordState(inspection.id) === 'rejected' ? 'this report' : 'every photo';
  return (
    <Banner
      tone="danger"
      title={`Your fleet didn’t get ${subject}`}
      message="Call them about any defect."
      action={{ label: 'Send again', onPress: retry.mutate }}
    />
  );
}
