import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { Numeral } from '../../../components/Numeral';
import { ProgressBar } from '../../../components/ProgressBar';
import { Touchable } from '../../../components/Touchable';
import type { BehaviourTotal } from '../../../domain/check-in/behaviourStats';
import { formatBehaviour, formatEventDuration } from '../../../domain/check-in/eventText';
import { formatCount } from '../../../domain/text';
import { joinMeasurement } from '../../../domain/units';
import { getBehaviourIcon } from '../behaviourIcons';
import { NoEventsSection } from './EmptySection';

export function BehaviourTotals({ totals }: Readonly<{ totals: BehaviourTotal[] }>): ReactNode {
  if (totals.length === 0) return <NoEventsSection />;
  const maxCount = Math.max(...totals.map(({ count }) => count));
  return (
    <ListCard>
      {totals.map((total) => (
        <TotalRow key={total.behaviour} total={total} maxCount={maxCount} />
      ))}
    </ListCard>
  );
}

function TotalRow({
  total,
  maxCount,
}: Readonly<{ total: BehaviourTotal; maxCount: number }>): ReactNode {
  const navigation = useNavigation();
  const { behaviour, count, totalDurationSec } = total;
  const label = formatBehaviour(behaviour);
  const duration = joinMeasurement(formatEventDuration(totalDurationSec));

  return (
    <Touchable
      aria-label={`${label}, ${formatCount(count, 'event')}, ${duration}`}
      onPress={() => navigation.navigate('BehaviourDetail', { behaviour })}
      style={styles.row}
    >
      <Icon name={getBehaviourIcon(behaviour)} color="textMuted" />
      <View style={styles.body}>
        <View style={styles.labels}>
          <AppText variant="label" style={styles.name}>
            {label}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {duration}
          </AppText>
        </View>
        <ProgressBar fraction={count / maxCount} />
      </View>
      <View style={styles.count}>
        <Numeral value={String(count)} size={26} />
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6, minHeight: 56, paddingVertical: 10 },
  body: { flex: 1, gap: 6, marginLeft: 6 },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  name: { flex: 1 },
  count: { minWidth: 32, alignItems: 'flex-end' },
});
