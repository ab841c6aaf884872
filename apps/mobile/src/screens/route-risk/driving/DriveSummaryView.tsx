import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Screen } from '../../../components/Screen';
import { StateView } from '../../../components/StateView';
import { StatRow } from '../../../components/StatRow';
import { STOP_EXPLANATIONS } from '../../../domain/hazards/drive';
import { formatTimer } from '../../../domain/hours/text/durationText';
import { formatDistance } from '../../../domain/units';
import { usePreferences } from '../../../hooks/usePreferences';
import { useRuntime } from '../../../hooks/useRuntime';
import { StillDrivingBanner } from '../../eld/log/StillDrivingBanner';

export function DriveSummaryView(): ReactNode {
  const navigation = useNavigation();
  const { units } = usePreferences();
  const summary = useStore(useRuntime().routeRisk.drive.store, (state) => state.summary);
  const stopReason = summary?.automaticStopReason;

  function openFeedback(): void {
    navigation.dispatch(StackActions.replace('Feedback', { feature: 'route_risk' }));
  }

  return (
    <Screen
      footer={
        <>
          <StillDrivingBanner />
          <Button
            label="Rate the alerts"
            icon="star-outline"
            variant="outlined"
            onPress={openFeedback}
          />
          <Button label="Done" onPress={() => navigation.goBack()} />
        </>
      }
    >
      <StateView
        icon={stopReason ? 'timer-off-outline' : 'flag-checkered'}
        tone={stopReason ? 'warning' : 'accent'}
        title="Drive ended"
        message={`Hazard alerts are off. ${stopReason ? STOP_EXPLANATIONS[stopReason] : ''}`.trim()}
      >
        {summary && (
          <Card>
            <StatRow
              stats={[
                { label: 'Distance', ...formatDistance(summary.distanceM, units) },
                { label: 'Hours', value: formatTimer(summary.durationMs) },
                { label: 'Alerts', value: String(summary.alertCount) },
              ]}
            />
          </Card>
        )}
      </StateView>
    </Screen>
  );
}
