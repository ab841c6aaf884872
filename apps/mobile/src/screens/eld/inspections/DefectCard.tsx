import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { WrappingRow } from '../../../components/WrappingRow';
import { formatPart } from '../../../domain/inspections/checklist';
import type { Defect, DefectStatus } from '../../../domain/inspections/inspection';
import { formatInstant } from '../../../domain/timeZone';
import { useDriver } from '../../../hooks/useDriver';
import { RADIUS } from '../../../theme/metrics';
import { PhotoStrip } from './PhotoStrip';

const STATUS_BADGES: Record<DefectStatus, ComponentProps<typeof Badge>> = {
  open: { label: 'Not repaired', tone: 'danger', icon: 'wrench-outline' },
  repaired: { label: 'Repaired', tone: 'accent', icon: 'check' },
  no_repair_needed: { label: 'No repair needed', tone: 'accent', icon: 'check' },
};

type Props = Readonly<{ defect: Defect; reportedAt?: string }>;

/** A reported defect with its photos and the fleet's certification. */
export function DefectCard({ defect, reportedAt }: Props): ReactNode {
  const { timezone } = useDriver();
  const { certification, photoKeys } = defect;
  const formatTime = (instant: string): string =>
    formatInstant(Date.parse(instant), timezone, 'MMM d, h:mm a');

  return (
    <Card>
      <View style={styles.text}>
        <WrappingRow>
          <AppText variant="bodyStrong">{formatPart(defect)}</AppText>
          <Badge {...STATUS_BADGES[defect.status]} />
        </WrappingRow>
        <AppText>{defect.note}</AppText>
        {reportedAt ? (
          <AppText variant="caption" color="textMuted">
            Reported {formatTime(reportedAt)}
          </AppText>
        ) : null}
      </View>
      {photoKeys.length > 0 && (
        <PhotoStrip defectId={defect.id} photoKeys={photoKeys} partLabel={formatPart(defect)} />
      )}
      {certification && (
        <Card fill="background" style={styles.certification}>
          {certification.note ? <AppText variant="label">{certification.note}</AppText> : null}
          <AppText variant="caption" color="textMuted">
            Signed off by {certification.certifiedBy}, {formatTime(certification.certifiedAt)}
          </AppText>
        </Card>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  text: { gap: 4 },
  certification: { gap: 2, padding: 12, borderRadius: RADIUS.field },
});
