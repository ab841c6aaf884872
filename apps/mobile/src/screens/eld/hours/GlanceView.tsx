import { use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { StatRow } from '../../../components/StatRow';
import { findFirstLimit } from '../../../domain/hours/firstLimit';
import { summarizeHours, type HoursSnapshot } from '../../../domain/hours/text/hoursSummary';
import { AppSizeContext, useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { useWakeLock } from '../../../hooks/useWakeLock';
import { CurrentStatus } from './CurrentStatus';
import { TimerRing } from './TimerRing';
import { ALL_RULES, getTimerStat, TIMER_STYLES } from './timerStyle';

/** The view for a moving vehicle: the limit that comes first, large, and no controls. */
export function GlanceView({ snapshot }: Readonly<{ snapshot: HoursSnapshot }>): ReactNode {
  useWakeLock();
  const { width, height } = use(AppSizeContext);
  const isWide = useIsWideLayout();
  const diameter = isWide
    ? Math.min(width * 0.4, height * 0.58)
    : Math.min(width * 0.8, height * 0.37);

  const { hours } = snapshot;
  const limit = findFirstLimit(hours);
  const otherRules = ALL_RULES.filter((rule) => rule !== limit.rule);
  const { level, title, message } = summarizeHours(snapshot);

  return (
    <View style={[styles.container, isWide && styles.wideContainer]}>
      <View style={styles.ring}>
        <TimerRing rule={limit.rule} timer={limit} diameter={diameter} isProminent />
      </View>
      <View style={[styles.details, isWide && styles.wideDetails]}>
        <AppText variant="header" color={TIMER_STYLES[level].textColor} isCentered>
          {level === 'expired' ? `${title}\n${message}` : message}
        </AppText>
        <Card>
          <CurrentStatus />
          <StatRow stats={otherRules.map((rule) => getTimerStat(hours, rule))} />
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, gap: 16 },
  wideContainer: { flexDirection: 'row', alignItems: 'center' },
  ring: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  details: { gap: 24 },
  wideDetails: { width: '50%' },
});
