import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Banner } from '../../../../components/Banner';
import { SectionHeader } from '../../../../components/SectionHeader';
import { formatCount } from '../../../../domain/text';
import { formatInstant } from '../../../../domain/timeZone';
import { useInspectionDownloadError } from '../../../../hooks/eld/useInspections';
import { useDriver } from '../../../../hooks/useDriver';
import { useRuntime } from '../../../../hooks/useRuntime';
import { DefectCard } from '../DefectCard';
import type { SectionProps } from './draftForm';

type Props = SectionProps & Readonly<{ trailerNumber: string | null }>;

/** The earlier defects of one trailer, or of the vehicle if `trailerNumber` is null. */
export function PriorDefectList({ form, trailerNumber }: Props): ReactNode {
  const defects = form.priorDefects.filter((defect) => defect.trailerNumber === trailerNumber);
  if (defects.length === 0) return null;
  const isUnsafe = defects.some(
    ({ status, isSafeToOperate }) => status === 'open' && !isSafeToOperate,
  );
  return (
    <>
      <SectionHeader title={`Review ${formatCount(defects.length, 'earlier defect')}`} />
      {isUnsafe && (
        <Banner
          tone="danger"
          title="Reported unsafe to operate"
          message="Don’t drive until your fleet signs off the repair."
        />
      )}
      {defects.map((defect) => (
        <DefectCard key={defect.id} defect={defect} reportedAt={defect.reportedAt} />
      ))}
    </>
  );
}

/** Says so when the absence of earlier defects may only mean that they were not downloaded. */
export function StaleDefectsNotice({
  downloadedAtMs,
}: Readonly<{ downloadedAtMs: number | null }>): ReactNode {
  const { timezone } = useDriver();
  const hasDownloadFailed = useInspectionDownloadError() !== null;
  const isOnline = useStore(useRuntime().connectivity.store, (state) => state.isOnline);
  if (downloadedAtMs && isOnline && !hasDownloadFailed) return null;
  return (
    <Banner
      icon="cloud-off-outline"
      title="Can’t check for other drivers’ defects"
      message={
        downloadedAtMs
          ? `Last checked ${formatInstant(downloadedAtMs, timezone, 'MMM d, h:mm a')}.`
          : 'Ask your fleet whether any are open.'
      }
    />
  );
}
