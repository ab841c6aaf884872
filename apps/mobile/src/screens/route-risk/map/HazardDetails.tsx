import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { HazardSign } from '../../../components/HazardSign';
import { IconButton } from '../../../components/IconButton';
import { StatRow } from '../../../components/StatRow';
import { getHazardTitle, SEVERITY_LABELS, type Hazard } from '../../../domain/hazards/hazard';
import type { Position } from '../../../domain/location';
import { usePreferences } from '../../../hooks/usePreferences';
import { SPACING } from '../../../theme/metrics';
import { formatHazardLocation, formatYearRange, SEVERITY_TEXT_COLORS } from './hazardText';

type Props = Readonly<{ hazard: Hazard; ownPosition: Position | null; onClose: () => void }>;

export function HazardDetails({ hazard, ownPosition, onClose }: Props): ReactNode {
  const { type, severity, crashCount } = hazard;
  const location = formatHazardLocation(hazard, ownPosition, usePreferences().units);
  const yearRange = formatYearRange(hazard);
  return (
    <>
      <View aria-live="polite" style={styles.header}>
        <HazardSign type={type} severity={severity} size={56} />
        <View style={styles.title}>
          <AppText role="heading" variant="header">
            {getHazardTitle(type)}
          </AppText>
          {location ? (
            <AppText variant="secondary" color="textMuted">
              {location}
            </AppText>
          ) : null}
        </View>
        <IconButton icon="close" label="Close details" color="textMuted" onPress={onClose} />
      </View>
      <Card>
        <StatRow
          stats={[
            {
              label: 'Severity',
              value: SEVERITY_LABELS[severity],
              color: SEVERITY_TEXT_COLORS[severity],
            },
            { label: 'Crashes', value: crashCount.toLocaleString('en-US') },
            ...(yearRange ? [{ label: 'On record', value: yearRange }] : []),
          ]}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, marginLeft: SPACING.gap },
});
