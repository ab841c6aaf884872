import type { GeoProjection } from 'd3-geo';
import { use, type ReactNode } from 'react';
import { G, Path, Text } from 'react-native-svg';

import { ThemeContext } from '../../../src/theme/ThemeContext';
import { FONTS } from '../../../src/theme/typography';
import { BASEMAP_COLORS } from './basemapColors';
import { projectPoint } from './camera';

const MIN_SHIELD_ZOOM = 9.8;
const SHIELD_TEXT_COLOR = '#FFFFFF';
const SHIELD_STYLES = {
  interstate: { fill: '#3F66B0', d: 'M-12-9Q-6-7 0-10Q6-7 12-9Q16 6 0 12Q-16 6-12-9Z' },
  us: {
    fill: '#6A706C',
    d: 'M-10-10Q-5-8 0-10Q5-8 10-10L13-6Q11-2 13 3Q13 9 0 11Q-13 9-13 3Q-11-2-13-6Z',
  },
  state: { fill: '#3B8262', d: 'M0-12Q13-6 13 6Q13 10 0 10Q-13 10-13 6Q-13-6 0-12Z' },
};

const SHIELDS: [system: keyof typeof SHIELD_STYLES, route: number, lon: number, lat: number][] = [
  ['us', 101, -121.985, 37.388],
  ['us', 101, -121.8378, 37.3249],
  ['us', 101, -122.0829, 37.4143],
  ['interstate', 280, -122.003, 37.3246],
  ['interstate', 680, -121.8742, 37.3954],
  ['interstate', 880, -121.9131, 37.4155],
  ['state', 17, -121.9454, 37.2789],
  ['state', 85, -122.0186, 37.2855],
  ['state', 85, -121.8941, 37.2506],
  ['state', 87, -121.8757, 37.3],
  ['state', 237, -121.9881, 37.4115],
];

const CITIES: [name: string, lon: number, lat: number, minZoom: number][] = [
  ['Atlanta', -84.39, 33.75, 3],
  ['Chicago', -87.63, 41.88, 3],
  ['Dallas', -96.8, 32.78, 3],
  ['Denver', -104.99, 39.74, 3],
  ['Houston', -95.37, 29.76, 3],
  ['Kansas City', -94.58, 39.1, 3],
  ['Los Angeles', -118.24, 34.05, 3],
  ['Memphis', -90.05, 35.15, 3],
  ['Miami', -80.19, 25.76, 3],
  ['Minneapolis', -93.27, 44.98, 3],
  ['New York', -74.01, 40.71, 3],
  ['Phoenix', -112.07, 33.45, 3],
  ['Salt Lake City', -111.89, 40.76, 3],
  ['San Francisco', -122.44, 37.76, 3],
  ['Seattle', -122.33, 47.61, 3],
  ['Fresno', -119.79, 36.74, 5],
  ['Las Vegas', -115.14, 36.17, 5],
  ['Sacramento', -121.49, 38.58, 5],
  ['San Jose', -121.879, 37.342, 6],
  ['Fremont', -121.98, 37.55, 8],
  ['Oakland', -122.24, 37.81, 8],
  ['Palo Alto', -122.15, 37.44, 8],
  ['Campbell', -121.962, 37.287, 10],
  ['Cupertino', -122.03, 37.318, 10],
  ['Los Gatos', -121.96, 37.227, 10],
  ['Milpitas', -121.9, 37.434, 10],
  ['Mountain View', -122.09, 37.392, 10],
  ['Santa Clara', -121.96, 37.347, 10],
  ['Sunnyvale', -122.025, 37.371, 10],
  ['Alviso', -121.97, 37.428, 11],
];

export function BasemapLabels({
  projection,
  zoom,
}: Readonly<{ projection: GeoProjection; zoom: number }>): ReactNode {
  const colors = BASEMAP_COLORS[use(ThemeContext)];
  const getTransform = (lon: number, lat: number): string =>
    `translate(${projectPoint(projection, [lon, lat]).join(' ')})`;

  return (
    <G textAnchor="middle">
      {zoom >= MIN_SHIELD_ZOOM &&
        SHIELDS.map(([system, route, lon, lat]) => (
          <G key={`${lon},${lat}`} transform={getTransform(lon, lat)}>
            <Path {...SHIELD_STYLES[system]} stroke={colors.shield} strokeWidth={1.2} />
            <Text y={4} fill={SHIELD_TEXT_COLOR} fontFamily={FONTS.numeral} fontSize={12}>
              {route}
            </Text>
          </G>
        ))}
      {CITIES.filter(([, , , minZoom]) => zoom >= minZoom).map(([name, lon, lat, minZoom]) => (
        <G
          key={name}
          transform={getTransform(lon, lat)}
          fontFamily={FONTS.semiBold}
          fontSize={Math.min(11 + 1.5 * (zoom - minZoom), 17)}
        >
          <Text stroke={colors.land} strokeWidth={4} strokeLinejoin="round">
            {name}
          </Text>
          <Text fill={colors.label}>{name}</Text>
        </G>
      ))}
    </G>
  );
}
