import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { use, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { DriveView } from '../../../application/route-risk/driveMonitor';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ButtonRow } from '../../../components/ButtonRow';
import { IconButton } from '../../../components/IconButton';
import { Numeral } from '../../../components/Numeral';
import { Pill } from '../../../components/Pill';
import { Screen } from '../../../components/Screen';
import { formatSpeed, joinMeasurement } from '../../../domain/units';
import { AppSizeContext, useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { usePreferences } from '../../../hooks/usePreferences';
import { useRuntime } from '../../../hooks/useRuntime';
import { useWakeLock } from '../../../hooks/useWakeLock';
import { SPACING } from '../../../theme/metrics';
import { DriveTimePill } from '../../eld/hours/DriveTimePill';
import { RecordingWarning } from '../../eld/recorder/RecordingWarning';
import { DriveWarning } from './DriveWarning';
import { RoadAheadCard } from './RoadAheadCard';
import { STATUS_DISPLAY } from './statusDisplay';

export function DriveDashboard({ view }: Readonly<{ view: DriveView }>): ReactNode {
  const navigation = useNavigation();
  const { account, reportError, routeRisk } = useRuntime();
  const isWide = useIsWideLayout();
  const testAlert = useMutation({ mutationFn: account.playTestAlert });
  useWakeLock();

  return (
    <Screen isScrollable={false} isFullWidth>
      <View style={styles.pills}>
        <Pill role="status" aria-live="polite" {...STATUS_DISPLAY[view.status]} />
        <DriveTimePill />
      </View>
      <View style={[styles.body, isWide && styles.columns]}>
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.roadAheadColumn}
          contentContainerStyle={styles.roadAhead}
        >
          <DriveWarning />
          <RecordingWarning />
          <RoadAheadCard view={view} />
        </ScrollView>
        <View style={[styles.controls, isWide && styles.fill]}>
          <View style={[styles.speedArea, isWide && styles.fill]}>
            <Speed speedMps={view.speedMps} />
            <IconButton
              icon="arrow-collapse"
              label="Minimize Driving Mode"
              fill="surface"
              onPress={() => navigation.goBack()}
              style={styles.minimize}
            />
            <IconButton
              icon="ear-hearing"
              label="Play a test alert"
              fill="surface"
              isDisabled={testAlert.isPending}
              onPress={testAlert.mutate}
              style={styles.testAlert}
            />
          </View>
          <ButtonRow>
            <Button
              label={view.isMuted ? 'Unmute' : 'Mute'}
              icon={view.isMuted ? 'volume-off' : 'volume-high'}
              variant={view.isMuted ? 'filled' : 'tonal'}
              size="driving"
              onPress={() => routeRisk.drive.setMuted(!view.isMuted).catch(reportError)}
              style={styles.button}
            />
            <Button
              label="Stop"
              icon="stop"
              variant="tonalDanger"
              size="driving"
              onPress={() => routeRisk.drive.stop().catch(reportError)}
              style={styles.button}
            />
          </ButtonRow>
        </View>
      </View>
    </Screen>
  );
}

function Speed({ speedMps }: Pick<DriveView, 'speedMps'>): ReactNode {
  const { width, height } = use(AppSizeContext);
  const speed = formatSpeed(speedMps ?? 0, usePreferences().units);
  const isKnown = speedMps !== null;
  return (
    <View
      accessible
      role="img"
      aria-label={`Speed ${isKnown ? joinMeasurement(speed) : 'unknown'}`}
      style={styles.speed}
    >
      <Numeral
        value={isKnown ? speed.value : '––'}
        color={isKnown ? 'text' : 'textMuted'}
        size={Math.max(width, height) * 0.145}
      />
      <AppText variant="header" color="textMuted" style={styles.speedUnit}>
        {speed.unit}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pills: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 8,
    paddingHorizontal: SPACING.screenMargin,
    paddingVertical: SPACING.gap,
  },
  body: {
    flex: 1,
    columnGap: SPACING.screenMargin,
    rowGap: 8,
    paddingHorizontal: SPACING.screenMargin,
    paddingBottom: SPACING.screenMargin,
  },
  columns: { flexDirection: 'row' },
  roadAheadColumn: { flex: 1.4 },
  roadAhead: { flexGrow: 1, gap: SPACING.gap },
  controls: { gap: SPACING.gap },
  speedArea: { justifyContent: 'center' },
  speed: { alignItems: 'center' },
  speedUnit: { marginTop: -8 },
  minimize: { position: 'absolute', left: 0, bottom: 0 },
  testAlert: { position: 'absolute', right: 0, bottom: 0 },
  button: { paddingHorizontal: 8 },
});
