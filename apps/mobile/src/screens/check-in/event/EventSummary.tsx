import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { StatRow } from '../../../components/StatRow';
import { getBehaviourTotal } from '../../../domain/check-in/behaviourStats';
import type { DrivingEvent } from '../../../domain/check-in/events';
import {
  formatBehaviour,
  formatEventDuration,
  formatEventSpeed,
} from '../../../domain/check-in/eventText';
import { formatDegrees, formatPlaceName } from '../../../domain/check-in/locationText';
import { TREND_DAY_COUNT } from '../../../domain/check-in/scoreTrend';
import { formatCount } from '../../../domain/text';
import { formatInstant, formatZoneName } from '../../../domain/timeZone';
import { useBehaviourStats } from '../../../hooks/check-in/usePerformance';
import { useDriver } from '../../../hooks/useDriver';
import { usePreferences } from '../../../hooks/usePreferences';
import { getBehaviourIcon } from '../behaviourIcons';

export function EventSummary({ event }: Readonly<{ event: DrivingEvent }>): ReactNode {
  const { timezone } = useDriver();
  const { units } = usePreferences();
  const occurredAtMs = Date.parse(event.occurredAt);
  const formatOccurredAt = (pattern: string): string =>
    formatInstant(occurredAtMs, timezone, pattern);

  return (
    <>
      <Card>
        <StatRow
          stats={[
            { label: 'Speed', ...formatEventSpeed(event, units) },
            { label: 'Length', ...formatEventDuration(event.durationSec) },
            {
              label: `${formatOccurredAt('MMM d')} · ${formatZoneName(occurredAtMs, timezone)}`,
              value: formatOccurredAt('h:mm'),
              unit: formatOccurredAt('a'),
            },
          ]}
        />
      </Card>
      <ListCard>
        <ListRow
          leading={<IconTile icon="map-marker-outline" tone="neutral" />}
          title={formatPlaceName(event, units) ?? 'No US town nearby'}
          subtitle={formatDegrees(event)}
        />
      </ListCard>
      <SectionHeader title="What was noticed" />
      <ListCard>
        {event.behaviours.map((behaviour) => (
          <BehaviourRow key={behaviour} behaviour={behaviour} />
        ))}
      </ListCard>
    </>
  );
}

function BehaviourRow({ behaviour }: Readonly<{ behaviour: string }>): ReactNode {
  const navigation = useNavigation();
  const { data: stats } = useBehaviourStats();
  const total = stats && getBehaviourTotal(stats, behaviour);
  return (
    <ListRow
      leading={<IconTile icon={getBehaviourIcon(behaviour)} />}
      title={formatBehaviour(behaviour)}
      subtitle={total && `${formatCount(total.count, 'time')} in ${TREND_DAY_COUNT} days`}
      onPress={() => navigation.navigate('BehaviourDetail', { behaviour })}
    />
  );
}
