import { geoPath, type GeoProjection } from 'd3-geo';
import { curveBasis, curveBasisClosed, curveCatmullRom, curveLinearClosed } from 'd3-shape';
import { use, type ReactNode } from 'react';
import { G, Path, Pattern, Rect } from 'react-native-svg';
import { feature, mesh } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { ThemeContext } from '../../../src/theme/ThemeContext';
import { BASEMAP_COLORS } from './basemapColors';
import { projectPoint } from './camera';
import * as region from './demoRegion';
import { buildPath } from './paths';

const ATLAS: Topology<
  Record<'nation' | 'states', GeometryCollection>
> = require('us-atlas/states-10m.json');
const NATION = feature(ATLAS, ATLAS.objects.nation);
const STATE_BORDERS = mesh(ATLAS, ATLAS.objects.states, (first, second) => first !== second);

const MIN_REGION_ZOOM = 7;
const MIN_STREET_ZOOM = 10;
const STREET_TILE_ZOOM = 12;
const STREET_TILE_SIZE = 160;
/** One tile of generic city blocks. */
const STREET_TILE_PATH =
  'M0 4h160M0 84h160M4 0v160M84 0v160M4 24h60M24 44h100M4 64h80M104 24h56M124 64h36' +
  'M24 4v80M44 24v80M64 4v60M104 4v80M124 24v96M144 4v60M4 104h100M0 140h64M44 122h116' +
  'M84 142h56M124 102h36M24 104v56M64 84v76M44 122v38M104 104v56M140 122v38M144 84v18';

type Props = Readonly<{ projection: GeoProjection; zoom: number }>;

export function Basemap({ projection, zoom }: Props): ReactNode {
  const colors = BASEMAP_COLORS[use(ThemeContext)];
  const drawShape = geoPath(projection).digits(1);
  return (
    <>
      <Rect width="100%" height="100%" fill={colors.water} />
      <Path
        d={buildPath(projection, region.CONTINENT, curveCatmullRom)}
        fill={colors.foreignLand}
      />
      <Path d={drawShape(NATION) ?? ''} fill={colors.land} />
      <Path
        d={drawShape(STATE_BORDERS) ?? ''}
        fill="none"
        stroke={colors.border}
        strokeWidth={0.8}
      />
      {zoom >= MIN_REGION_ZOOM && <DemoRegion projection={projection} zoom={zoom} />}
    </>
  );
}

function DemoRegion({ projection, zoom }: Props): ReactNode {
  const colors = BASEMAP_COLORS[use(ThemeContext)];
  const lineScale = 1.4 ** (zoom - STREET_TILE_ZOOM);
  const freewayPath = buildPath(projection, region.FREEWAYS, curveCatmullRom);

  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      {/* The atlas's coast is too coarse at this zoom, so the region covers it with its own. */}
      <Path d={buildPath(projection, region.LAND, curveLinearClosed)} fill={colors.land} />
      {zoom >= MIN_STREET_ZOOM && <StreetGrids projection={projection} zoom={zoom} />}
      <Path d={buildPath(projection, region.PARKS, curveBasisClosed)} fill={colors.park} />
      <Path d={buildPath(projection, region.AIRFIELDS, curveLinearClosed)} fill={colors.airfield} />
      <Path d={buildPath(projection, region.WATER, curveBasisClosed)} fill={colors.water} />
      <Path
        d={buildPath(projection, region.RIVERS, curveBasis)}
        stroke={colors.water}
        strokeWidth={4 * lineScale}
      />
      <Path
        d={buildPath(projection, region.RUNWAYS)}
        stroke={colors.runway}
        strokeWidth={4 * lineScale}
        strokeLinecap="butt"
      />
      <Path
        d={buildPath(projection, region.ARTERIALS, curveCatmullRom)}
        stroke={colors.arterial}
        strokeWidth={3 * lineScale}
      />
      <Path d={freewayPath} stroke={colors.freewayCasing} strokeWidth={7 * lineScale + 2.5} />
      <Path d={freewayPath} stroke={colors.freeway} strokeWidth={7 * lineScale} />
    </G>
  );
}

function StreetGrids({ projection, zoom }: Props): ReactNode {
  const colors = BASEMAP_COLORS[use(ThemeContext)];
  const tileScale = 2 ** (zoom - STREET_TILE_ZOOM);
  const [originX, originY] = projectPoint(projection, region.STREET_GRID_ORIGIN);

  return region.STREET_GRIDS.map(({ rotationDeg, outline }) => (
    <G key={rotationDeg}>
      <Pattern
        id={`streets${rotationDeg}`}
        width={STREET_TILE_SIZE}
        height={STREET_TILE_SIZE}
        patternUnits="userSpaceOnUse"
        patternTransform={`translate(${originX} ${originY}) rotate(${rotationDeg}) scale(${tileScale})`}
      >
        <Path
          d={STREET_TILE_PATH}
          stroke={colors.street}
          strokeWidth={1.3 / Math.sqrt(tileScale)}
        />
      </Pattern>
      <Path
        d={buildPath(projection, [outline], curveLinearClosed)}
        fill={`url(#streets${rotationDeg})`}
      />
    </G>
  ));
}
