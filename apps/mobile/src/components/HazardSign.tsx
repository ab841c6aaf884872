import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import {
  normalizeHazardType,
  type HazardSeverity,
  type HazardType,
} from '../domain/hazards/hazard';
import { SIGN_COLORS } from '../theme/colors';
import type { IconName } from './Icon';

const GLYPHS: Record<HazardType, IconName> = {
  rail_crossing: 'train',
  pedestrian: 'walk',
  ramp: 'call-merge',
  intersection: 'plus-thick',
  rear_end: 'car-brake-alert',
  head_on: 'swap-vertical-bold',
  sideswipe: 'arrow-collapse-horizontal',
  road_departure: 'car-traction-control',
  general: 'exclamation-thick',
};

type Props = Readonly<{ type: string; severity: HazardSeverity; size: number }>;

/** A warning diamond: the glyph shows the type, and the color the severity. */
export function HazardSign({ type, severity, size }: Props): ReactNode {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <G transform="rotate(45 50 50)">
          <Rect x={12.5} y={12.5} width={75} height={75} rx={9} fill={SIGN_COLORS[severity]} />
          <Rect
            x={16.5}
            y={16.5}
            width={67}
            height={67}
            rx={6}
            fill="none"
            stroke={SIGN_COLORS.glyph}
            strokeWidth={1.8}
          />
        </G>
      </Svg>
      <View style={styles.glyph}>
        <MaterialCommunityIcons
          name={GLYPHS[normalizeHazardType(type)]}
          size={size * 0.44}
          color={SIGN_COLORS.glyph}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
