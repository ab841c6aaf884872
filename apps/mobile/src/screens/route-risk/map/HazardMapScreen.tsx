import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useNativeComponents } from '../../../components/native/NativeComponents';
import type { Hazard } from '../../../domain/hazards/hazard';
import { useAreaHazards } from '../../../hooks/map/useAreaHazards';
import { useOwnPosition } from '../../../hooks/map/useOwnPosition';
import { useColors } from '../../../theme/ThemeContext';
import { useConditionLayer } from '../road-conditions/useConditionLayer';
import { AreaSummary } from './AreaSummary';
import { HazardDetails } from './HazardDetails';
import { HazardListView } from './HazardListView';
import { getListScope } from './listScope';
import { MapControls } from './MapControls';
import { MapPanel } from './MapPanel';
import { useMapCamera } from './useMapCamera';
import { useMapInsets } from './useMapInsets';

const POSITION_INTERVAL_MS = 3000;
const ESTIMATED_PANEL_HEIGHT = 160;
const STREET_ZOOM = 13;

export function HazardMapScreen(): ReactNode {
  const navigation = useNavigation();
  const colors = useColors();
  const { MapView } = useNativeComponents();
  const [mode, setMode] = useState<'map' | 'list' | 'mapFailed'>('map');
  const [selectedHazard, setSelectedHazard] = useState<Hazard | null>(null);
  const [panelHeight, setPanelHeight] = useState(ESTIMATED_PANEL_HEIGHT);
  const insets = useMapInsets(panelHeight);

  const location = useOwnPosition(POSITION_INTERVAL_MS);
  const { position } = location;
  const { mapRef, viewport, camera, setViewport, centerMap } = useMapCamera(position);
  const scope = getListScope(mode === 'mapFailed' ? null : viewport, position);
  const area = useAreaHazards(scope?.bounds ?? null);
  const conditionLayer = useConditionLayer(camera);

  const clearSelection = useCallback(() => setSelectedHazard(null), []);
  const handleLoadFailure = useCallback(() => setMode('mapFailed'), []);

  // `insets` changes when the details make the panel taller, which could cover the marker.
  useEffect(() => {
    if (selectedHazard) centerMap(selectedHazard, 0);
  }, [selectedHazard, insets, centerMap]);

  usePreventRemove(mode === 'list', ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') setMode('map');
    else navigation.dispatch(action);
  });

  function showList(): void {
    clearSelection();
    setMode('list');
  }

  function selectListedHazard(hazard: Hazard): void {
    setSelectedHazard(hazard);
    if (mode === 'mapFailed') return;
    centerMap(hazard, STREET_ZOOM);
    setMode('map');
  }

  function openRoadConditions(): void {
    navigation.navigate('RoadConditions', {
      mapCenter: scope?.isNearDriver ? undefined : scope?.center,
    });
  }

  return (
    <View style={[styles.screen, { backgroundColor: colors.background }]}>
      {mode !== 'mapFailed' && (
        <View
          aria-hidden={mode === 'list'}
          style={[StyleSheet.absoluteFill, mode === 'list' && styles.hidden]}
        >
          <MapView
            ref={mapRef}
            initialCamera={camera}
            insets={insets}
            hazards={area.hazards}
            selectedHazard={selectedHazard}
            ownPosition={position}
            conditionLines={conditionLayer.lines}
            shadedAreas={area.missingCells}
            onHazardPress={setSelectedHazard}
            onBackgroundPress={clearSelection}
            onViewportChange={setViewport}
            onLoadFailure={handleLoadFailure}
          />
        </View>
      )}
      <SafeAreaView edges={['top', 'left', 'right']} style={styles.overlay}>
        {mode === 'map' ? (
          <MapControls
            conditionLayer={conditionLayer}
            onShowList={showList}
            onRoadConditionsPress={openRoadConditions}
            onRecenter={position && (() => centerMap(position))}
          />
        ) : (
          <HazardListView
            area={area}
            scope={scope}
            location={location}
            hasMapFailed={mode === 'mapFailed'}
            onHazardPress={selectListedHazard}
            onShowMap={() => setMode('map')}
            onRoadConditionsPress={openRoadConditions}
          />
        )}
        <MapPanel isOverMap={mode === 'map'} onHeightChange={setPanelHeight}>
          {selectedHazard ? (
            <HazardDetails
              hazard={selectedHazard}
              ownPosition={position}
              onClose={clearSelection}
            />
          ) : (
            mode === 'map' && (
              <AreaSummary
                area={area}
                bounds={viewport?.bounds}
                locationProblem={location.problem}
              />
            )
          )}
        </MapPanel>
      </SafeAreaView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  overlay: { flex: 1, pointerEvents: 'box-none' },
  // The map keeps its size under the list, so that it keeps its camera and tiles.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
