import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/Card';
import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton } from '../../../components/Skeleton';
import { StatRow } from '../../../components/StatRow';
import { formatTrailer } from '../../../domain/inspections/checklist';
import { formatInspectionTitle } from '../../../domain/inspections/inspection';
import { formatOdometer } from '../../../domain/inspections/odometer';
import { formatInstant } from '../../../domain/timeZone';
import { useSavedInspection } from '../../../hooks/eld/useInspections';
import { useDriver } from '../../../hooks/useDriver';
import { usePreferences } from '../../../hooks/usePreferences';
import { ChecklistSummary } from './ChecklistSummary';
import { DefectCard } from './DefectCard';
import { InspectionRow } from './InspectionCards';
import { RejectedUploadBanner } from './RejectedUploadBanner';
import { ServerSignature, SignatureCard } from './SignatureCard';

type Props = StaticScreenProps<{ inspectionId: string }>;

export function InspectionDetailScreen({ route }: Props): ReactNode {
  const { timezone } = useDriver();
  const { units } = usePreferences();
  const { data, error, refetch } = useSavedInspection(route.params.inspectionId);

  if (!data) {
    return (
      <Screen header={<ScreenHeader title="Inspection" />}>
        {error ? (
          <ErrorState title="Can’t open this inspection" error={error} onRetry={refetch} />
        ) : (
          <Skeleton heights={[150, 180, 320]} />
        )}
      </Screen>
    );
  }

  const { inspection, signature } = data;
  const { defects, reviewedDefects, trailerNumbers, unitNumber } = inspection;
  return (
    <Screen header={<ScreenHeader title={formatInspectionTitle(inspection.type, unitNumber)} />}>
      <RejectedUploadBanner inspection={inspection} />
      <Card style={styles.summary}>
        <InspectionRow
          inspection={inspection}
          title={inspection.isSafeToOperate ? 'Safe to operate' : 'Unsafe to operate'}
          subtitle={formatInstant(Date.parse(inspection.signedAt), timezone, 'EEE, MMM d, h:mm a')}
        />
        <StatRow
          stats={[
            { label: 'Odometer', ...formatOdometer(inspection.odometer, units) },
            { label: 'Items checked', value: `${inspection.items.length}` },
            {
              label: 'Defects',
              value: `${defects.length}`,
              color: defects.length > 0 ? 'danger' : 'text',
            },
          ]}
        />
      </Card>
      {defects.length > 0 && <SectionHeader title="Defects found" />}
      {defects.map((defect) => (
        <DefectCard key={defect.id} defect={defect} />
      ))}
      {reviewedDefects.length > 0 && <SectionHeader title="Earlier defects, as reviewed" />}
      {reviewedDefects.map((defect) => (
        <DefectCard key={defect.id} defect={{ ...defect, photoKeys: [], certification: null }} />
      ))}
      <ChecklistSummary title={`Unit ${unitNumber}`} inspection={inspection} trailerNumber={null} />
      {trailerNumbers.map((number) => (
        <ChecklistSummary
          key={number}
          title={formatTrailer(number)}
          inspection={inspection}
          trailerNumber={number}
        />
      ))}
      <SectionHeader title="Signature" />
      {signature ? (
        <SignatureCard signature={signature} />
      ) : (
        <ServerSignature inspectionId={inspection.id} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 4, paddingTop: 6 },
});
