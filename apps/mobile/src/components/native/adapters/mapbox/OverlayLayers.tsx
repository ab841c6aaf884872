import { CircleLayer, FillLayer, LineLayer, ShapeSource } from '@rnmapbox/maps';
import type { FeatureCollection, GeoJsonProperties, Geometry } from 'geojson';
import { memo, use, type ReactNode } from 'react';

import type { BoundingBox } from '../../../../domain/geometry';
import type { Position } from '../../../../domain/location';
import { DISPLAYED_CONDITIONS } from '../../../../domain/roadConditions';
import { CONDITION_PATTERNS } from '../../../../theme/conditionLines';
import { CONDITION_COLORS, OWN_POSITION_COLORS, SHADE_COLORS } from '../../../../theme/mapColors';
import { ThemeContext } from '../../../../theme/ThemeContext';
import type { ConditionLine } from '../../mapView';

function buildShape(
  features: { geometry: Geometry; properties?: GeoJsonProperties }[],
): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: features.map((feature) => ({ type: 'Feature', properties: {}, ...feature })),
  };
}

function buildRectangle({ west, south, east, north }: BoundingBox): Geometry {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Polygon', coordinates: [ring] };
}

export const ShadeLayer = memo(function ShadeLayer({
  areas,
}: Readonly<{ areas: BoundingBox[] }>): ReactNode {
  const shape = buildShape(areas.map((area) => ({ geometry: buildRectangle(area) })));
  return (
    <ShapeSource id="shaded-areas" shape={shape}>
      <FillLayer
        id="shaded-area-fill"
        style={{ fillColor: SHADE_COLORS[use(ThemeContext)], fillAntialias: false }}
      />
    </ShapeSource>
  );
});

export const ConditionLayers = memo(function ConditionLayers({
  lines,
}: Readonly<{ lines: ConditionLine[] }>): ReactNode {
  const conditionColors = CONDITION_COLORS[use(ThemeContext)];
  const shape = buildShape(
    lines.map(({ geometry, condition }) => ({
      geometry: { type: 'MultiLineString', coordinates: geometry },
      properties: { condition },
    })),
  );
  return (
    <ShapeSource id="road-conditions" shape={shape}>
      {DISPLAYED_CONDITIONS.map((condition) => (
        <LineLayer
          key={condition}
          id={`${condition}-condition-lines`}
          filter={['==', ['get', 'condition'], condition]}
          style={{
            ...CONDITION_PATTERNS[condition],
            lineColor: conditionColors[condition],
            lineJoin: 'round',
          }}
        />
      ))}
    </ShapeSource>
  );
});

/** Drawn from the app's own fix: Mapbox's puck would start a second location subscription. */
export function OwnPositionLayers({
  position,
}: Readonly<{ position: Position | null }>): ReactNode {
  const shape = buildShape(
    position ? [{ geometry: { type: 'Point', coordinates: [position.lon, position.lat] } }] : [],
  );
  return (
    <ShapeSource id="own-position" shape={shape}>
      <CircleLayer
        id="own-position-halo"
        style={{ circleRadius: 24, circleColor: OWN_POSITION_COLORS.halo }}
      />
      <CircleLayer
        id="own-position-dot"
        style={{
          circleRadius: 8,
          circleColor: OWN_POSITION_COLORS.dot,
          circleStrokeColor: OWN_POSITION_COLORS.ring,
          circleStrokeWidth: 3,
        }}
      />
    </ShapeSource>
  );
}
