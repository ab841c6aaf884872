import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Screen, SCREEN_CONTENT_STYLE } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Skeleton } from '../../../components/Skeleton';
import type { Position } from '../../../domain/location';
import { useOwnPosition } from '../../../hooks/map/useOwnPosition';
import { LocationState } from '../map/LocationNotice';
import { SegmentList, SKELETON_HEIGHTS } from './SegmentList';

const POSITION_INTERVAL_MS = 30_000;

/** Without `mapCenter`, the screen lists the segments near the driver. */
type Props = StaticScreenProps<{ mapCenter?: Position }>;

export function RoadConditionsScreen({ route }: Props): ReactNode {
  const navigation = useNavigation();
  const { mapCenter } = route.params;
  return (
    <Screen
      isScrollable={false}
      header={<ScreenHeader title="Road Conditions" trailing={<Badge label="Preview" />} />}
      footer={
        <Button
          label="Give feedback"
          icon="message-text-outline"
          variant="text"
          size="compact"
          onPress={() => navigation.navigate('Feedback', { feature: 'road_conditions' })}
        />
      }
    >
      {mapCenter ? (
        <SegmentList origin={mapCenter} originLabel="the map’s center" />
      ) : (
        <SegmentsNearDriver />
      )}
    </Screen>
  );
}

function SegmentsNearDriver(): ReactNode {
  const { position, problem } = useOwnPosition(POSITION_INTERVAL_MS);
  if (position)
    return <SegmentList origin={position} originLabel={problem ? 'your last position' : 'you'} />;
  return (
    <ScrollView contentContainerStyle={SCREEN_CONTENT_STYLE}>
      {problem ? <LocationState problem={problem} /> : <Skeleton heights={SKELETON_HEIGHTS} />}
    </ScrollView>
  );
}
