import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ErrorState } from '../../../components/ErrorState';
import { Screen } from '../../../components/Screen';
import { Skeleton } from '../../../components/Skeleton';
import { useReportSource } from '../../../hooks/eld/useReportSource';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { SPACING } from '../../../theme/metrics';
import { DocumentList } from './DocumentList';
import { RoadsideReport } from './RoadsideReport';
import { TransferControls } from './transfer/TransferControls';
import { TransferSheet, type TransferStep } from './transfer/TransferSheet';

export const ROADSIDE_TITLE = 'Roadside inspection';

type Props = Readonly<{
  header: ReactNode;
  lockButton: ReactNode;
  lockFailure: ReactNode;
  canShareCopy: boolean;
}>;

/** What the locked and the unlocked roadside screens share. */
export function RoadsideView({ header, lockButton, lockFailure, canShareCopy }: Props): ReactNode {
  const isWide = useIsWideLayout();
  const [sheet, setSheet] = useState<{ step: TransferStep; isVisible: boolean }>({
    step: 'form',
    isVisible: false,
  });
  const controls = (
    <>
      {lockFailure}
      <TransferControls
        leading={lockButton}
        onOpen={(step) => setSheet({ step, isVisible: true })}
      />
    </>
  );
  // In landscape a footer would leave no height for the log.
  const wideHeader = (
    <View style={styles.wideHeader}>
      <View style={styles.title}>{header}</View>
      <View style={styles.controls}>{controls}</View>
    </View>
  );
  return (
    <Screen header={isWide ? wideHeader : header} footer={!isWide && controls} isFullWidth={isWide}>
      <ReportLoader />
      <DocumentList canShareCopy={canShareCopy} />
      <TransferSheet
        {...sheet}
        onStepChange={(step) => setSheet({ ...sheet, step })}
        onClose={() => setSheet({ ...sheet, isVisible: false })}
      />
    </Screen>
  );
}

function ReportLoader(): ReactNode {
  const { source, error, retry } = useReportSource();
  if (source) return <RoadsideReport source={source} />;
  if (error) return <ErrorState title="Can’t read your log" error={error} onRetry={retry} />;
  return <Skeleton heights={[60, 170, 220]} />;
}

const styles = StyleSheet.create({
  wideHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  title: { width: '50%' },
  controls: { flex: 1, gap: 8, paddingVertical: 8, paddingRight: SPACING.screenMargin },
});
