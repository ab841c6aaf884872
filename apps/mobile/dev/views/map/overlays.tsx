import type { GeoProjection } from 'd3-geo';
import { curveLinearClosed } from 'd3-shape';
import { use, type ReactNode } from 'react';
import { Path } from 'react-native-svg';

import type { ConditionLine } from '../../../src/components/native/mapView';
import type { BoundingBox } from '../../../src/domain/geometry';
import { getConditionStroke } from '../../../src/theme/conditionLines';
import { SHADE_COLORS } from '../../../src/theme/mapColors';
import { ThemeContext } from '../../../src/theme/ThemeContext';
import type { Point } from './camera';
import { buildPath } from './paths';

export function ConditionLines({
  projection,
  lines,
}: Readonly<{ projection: GeoProjection; lines: ConditionLine[] }>): ReactNode {
  const scheme = use(ThemeContext);
  return lines.map(({ segmentId, geometry, condition }) => (
    <Path
      key={segmentId}
      testID={`${condition}-line`}
      d={buildPath(projection, geometry)}
      fill="none"
      {...getConditionStroke(condition, scheme)}
    />
  ));
}

export function ShadedAreas({
  projection,
  areas,
}: Readonly<{ projection: GeoProjection; areas: BoundingBox[] }>): ReactNode {
  const rings = areas.map(({ west, south, east, north }): Point[] => [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
  ]);
  return (
    <Path
      d={buildPath(projection, rings, curveLinearClosed)}
      fill={SHADE_COLORS[use(ThemeContext)]}
    />
  );
}
