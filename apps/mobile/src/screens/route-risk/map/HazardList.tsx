import type { ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { SCREEN_CONTENT_STYLE } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { Skeleton } from '../../../components/Skeleton';
import { StateView } from '../../../components/StateView';
import type { Hazard } from '../../../domain/hazards/hazard';
import { containsPosition } from '../../../domain/mapArea';
import { sortByDistance } from '../../../domain/proximity';
import type { AreaHazards } from '../../../hooks/map/useAreaHazards';
import type { OwnPosition } from '../../../hooks/map/useOwnPosition';
import { AreaBanner } from './AreaBanner';
import { getEmptyAreaNotice, hasMissingCells } from './areaNotice';
import { HazardRow } from './HazardRow';
import type { ListScope } from './listScope';
import { LocationBanner, LocationState } from './LocationNotice';

type Props = Readonly<{
  area: AreaHazards;
  scope: ListScope | null;
  location: OwnPosition;
  /** Scrolls with the rows, above them. */
  header: ReactNode;
  onHazardPress: (hazard: Hazard) => void;
}>;

export function HazardList({ area, scope, location, header, onHazardPress }: Props): ReactNode {
  const { position, problem } = location;
  const hazards = scope
    ? sortByDistance(
        area.hazards.filter((hazard) => containsPosition(scope.bounds, hazard)),
        position ?? scope.center,
      )
    : [];

  return (
    <FlatList
      data={hazards}
      renderItem={({ item }) => (
        <HazardRow hazard={item} ownPosition={position} onPress={() => onHazardPress(item)} />
      )}
      ListHeaderComponent={
        <View style={styles.spacing}>
          {header}
          {scope && <AreaBanner area={area} bounds={scope.bounds} />}
          {scope && problem && <LocationBanner problem={problem} />}
          {hazards.length > 0 && (
            <SectionHeader
              title={position ? 'Nearest to you first' : 'Nearest to the map’s center first'}
            />
          )}
        </View>
      }
      ListEmptyComponent={<EmptyList area={area} scope={scope} location={location} />}
      contentContainerStyle={[SCREEN_CONTENT_STYLE, styles.spacing]}
    />
  );
}

function EmptyList({
  area,
  scope,
  location,
}: Pick<Props, 'area' | 'scope' | 'location'>): ReactNode {
  if (!scope && location.problem) return <LocationState problem={location.problem} />;
  const notice = scope && getEmptyAreaNotice(area, scope.bounds);
  if (!notice) return <Skeleton heights={[70, 70, 70, 70, 70]} />;
  return (
    <StateView {...notice}>
      {hasMissingCells(area, scope.bounds) && (
        <Button label="Retry" icon="refresh" variant="outlined" onPress={area.retryDownload} />
      )}
    </StateView>
  );
}

const styles = StyleSheet.create({
  spacing: { gap: 8 },
});
