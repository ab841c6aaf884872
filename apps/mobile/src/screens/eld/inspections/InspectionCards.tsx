import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { ProgressBar } from '../../../components/ProgressBar';
import { SyncBadge } from '../../../components/SyncBadge';
import {
  countAnsweredItems,
  countDefects,
  type InspectionDraft,
} from '../../../domain/inspections/draft';
import {
  formatInspectionTitle,
  getInspectionSyncState,
  type Inspection,
} from '../../../domain/inspections/inspection';
import { formatCount } from '../../../domain/text';
import { formatInstant } from '../../../domain/timeZone';
import { useIsDraftUnsaved } from '../../../hooks/eld/useInspections';
import { useDriver } from '../../../hooks/useDriver';
import { useSyncStates } from '../../../hooks/useSyncStates';

const MIN_WIDTH_WITH_ICON = 360;

/** Omitted on a narrow screen and with large text, where the title needs the width. */
function RowIcon(props: ComponentProps<typeof IconTile>): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WIDTH_WITH_ICON && <IconTile {...props} />;
}

export function DraftCard({ draft }: Readonly<{ draft: InspectionDraft }>): ReactNode {
  const navigation = useNavigation();
  const isUnsaved = useIsDraftUnsaved(draft.id);
  const answeredCount = countAnsweredItems(draft.items);
  const defectCount = countDefects(draft.items);
  return (
    <Card
      onPress={() => navigation.navigate('InspectionForm', { draftId: draft.id })}
      style={[styles.card, styles.draftCard]}
    >
      <ListRow
        leading={<RowIcon icon="clipboard-edit-outline" tone="neutral" />}
        title={formatInspectionTitle(draft.type, draft.vehicle?.unitNumber)}
        subtitle={
          defectCount === 0 ? (
            `${answeredCount} of ${draft.items.length} checked`
          ) : (
            <AppText variant="label" color="danger">
              {formatCount(defectCount, 'defect')} not submitted
            </AppText>
          )
        }
        trailing={isUnsaved ? <Badge label="Not saved" tone="danger" /> : <Badge label="Draft" />}
      />
      <ProgressBar fraction={answeredCount / draft.items.length} />
    </Card>
  );
}

export function InspectionCard({ inspection }: Readonly<{ inspection: Inspection }>): ReactNode {
  const navigation = useNavigation();
  const { timezone } = useDriver();
  const { id, type, unitNumber, defects, isSafeToOperate, signedAt } = inspection;
  const defectCount = formatCount(defects.length, 'defect');
  const outcome =
    defects.length === 0 ? (
      'No defects'
    ) : (
      <AppText variant="label" color="danger">
        {isSafeToOperate ? defectCount : 'Unsafe'}
      </AppText>
    );
  return (
    <Card
      onPress={() => navigation.navigate('InspectionDetail', { inspectionId: id })}
      style={styles.card}
    >
      <InspectionRow
        inspection={inspection}
        title={formatInspectionTitle(type, unitNumber)}
        subtitle={
          <>
            {formatInstant(Date.parse(signedAt), timezone, 'h:mm a')} · {outcome}
          </>
        }
      />
    </Card>
  );
}

type RowProps = Readonly<{ inspection: Inspection; title: string; subtitle: ReactNode }>;

/** A row between the icon of an inspection's outcome and the badge of its upload. */
export function InspectionRow({ inspection, ...textProps }: RowProps): ReactNode {
  const syncState = getInspectionSyncState(inspection, useSyncStates());
  return (
    <ListRow
      {...textProps}
      leading={
        inspection.defects.length === 0 ? (
          <RowIcon icon="check" />
        ) : (
          <RowIcon icon="wrench-outline" tone="danger" />
        )
      }
      trailing={<SyncBadge state={syncState} />}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 6 },
  draftCard: { gap: 4, paddingBottom: 16 },
});
