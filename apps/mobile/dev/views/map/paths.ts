import type { GeoProjection } from 'd3-geo';
import { curveLinear, line, type CurveFactory } from 'd3-shape';

import { projectPoint } from './camera';

/** Returns one SVG path for `lines` of `[lon, lat]` positions. */
export function buildPath(
  projection: GeoProjection,
  lines: number[][][],
  curve: CurveFactory = curveLinear,
): string {
  const drawLine = line().curve(curve);
  return lines
    .map((positions) => drawLine(positions.map((position) => projectPoint(projection, position))))
    .join('');
}
