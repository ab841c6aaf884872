import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import type { DriveView } from '../../../application/route-risk/driveMonitor';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import type { AlertStatus } from '../../../domain/hazards/alertStatus';
import type { ColorName } from '../../../theme/colors';
import { RADIUS } from '../../../theme/metrics';
import { useColors } from '../../../theme/ThemeContext';
import { NextHazardView } from './NextHazardView';

const MIN_CARD_HEIGHT = 150;
const MIN_STACKED_CARD_SIZE = 240;

interface Notice {
  icon: IconName;
  color: ColorName;
  title: string;
  message: string;
}

const NO_HAZARD_NOTICE: Notice = {
  icon: 'road-variant',
  color: 'accent',
  title: 'No known hazards ahead',
  message: 'Crashes can happen anywhere. Stay alert.',
};

const OUTAGE_NOTICES: Partial<Record<AlertStatus, Notice>> = {
  waitingForGps: {
    icon: 'satellite-variant',
    color: 'danger',
    title: 'Waiting for GPS',
    message: 'No alerts until your phone has a position.',
  },
  noHazardData: {
    icon: 'cloud-off-outline',
    color: 'danger',
    title: 'No hazard data for this area',
    message: 'No alerts here until your phone can download it.',
  },
};

/** The next hazard, or why none is shown. Its content scales with the space that it gets. */
export function RoadAheadCard({ view }: Readonly<{ view: DriveView }>): ReactNode {
  const colors = useColors();
  const [cardSize, setCardSize] = useState(MIN_STACKED_CARD_SIZE);
  const isCompact = cardSize < MIN_STACKED_CARD_SIZE;
  const notice = OUTAGE_NOTICES[view.status] ?? NO_HAZARD_NOTICE;

  function measureCard({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    setCardSize(Math.min(layout.height, layout.width * 1.7));
  }

  return (
    <View onLayout={measureCard} style={[styles.card, { backgroundColor: colors.surface }]}>
      {view.nextHazard ? (
        <NextHazardView nextHazard={view.nextHazard} cardSize={cardSize} isCompact={isCompact} />
      ) : (
        <View accessible style={styles.notice}>
          {!isCompact && <Icon name={notice.icon} color={notice.color} size={cardSize * 0.24} />}
          <AppText variant="headline" isCentered maxFontSizeMultiplier={1.15}>
            {notice.title}
          </AppText>
          <AppText color="textMuted" isCentered maxFontSizeMultiplier={1.15}>
            {notice.message}
          </AppText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexBasis: MIN_CARD_HEIGHT, borderRadius: RADIUS.sheet },
  notice: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 16,
  },
});
