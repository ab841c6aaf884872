import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Skeleton } from '../../../components/Skeleton';
import type { BoundingBox } from '../../../domain/geometry';
import { SEVERITY_LABELS, type Hazard } from '../../../domain/hazards/hazard';
import { containsPosition } from '../../../domain/mapArea';
import { formatCount } from '../../../domain/text';
import type { AreaHazards } from '../../../hooks/map/useAreaHazards';
import type { LocationProblem } from '../../../hooks/map/useOwnPosition';
import { SIGN_COLORS } from '../../../theme/colors';
import { AreaBanner } from './AreaBanner';
import { getEmptyAreaNotice, hasMissingCells } from './areaNotice';
import { LocationBanner } from './LocationNotice';

const SKELETON_HEIGHTS = [27, 16];

type Props = Readonly<{
  area: AreaHazards;
  /** The visible part of the map. Undefined until the map has loaded. */
  bounds: BoundingBox | undefined;
  locationProblem: LocationProblem | null;
}>;

export function AreaSummary({ area, bounds, locationProblem }: Props): ReactNode {
  if (!bounds) return <Skeleton heights={SKELETON_HEIGHTS} />;
  const visibleHazards = area.hazards.filter((hazard) => containsPosition(bounds, hazard));
  return (
    <>
      {visibleHazards.length > 0 ? (
        <SeverityCounts hazards={visibleHazards} />
      ) : (
        <EmptyArea area={area} bounds={bounds} />
      )}
      <AreaBanner area={area} bounds={bounds} />
      {locationProblem && <LocationBanner problem={locationProblem} />}
    </>
  );
}

function EmptyArea({
  area,
  bounds,
}: Readonly<{ area: AreaHazards; bounds: BoundingBox }>): ReactNode {
  const notice = getEmptyAreaNotice(area, bounds);
  if (!notice) return <Skeleton heights={SKELETON_HEIGHTS} />;
  return (
    <View aria-live="polite" style={styles.notice}>
      <ListRow
        leading={<IconTile icon={notice.icon} tone={notice.tone} />}
        title={notice.title}
        subtitle={notice.message}
        trailing={
          hasMissingCells(area, bounds) && (
            <IconButton icon="refresh" label="Retry" fill="surface" onPress={area.retryDownload} />
          )
        }
      />
    </View>
  );
}

/** Also serves as the legend of the marker colors. */
function SeverityCounts({ hazards }: Readonly<{ hazards: Hazard[] }>): ReactNode {
  return (
    <View style={styles.summary}>
      <AppText role="heading" variant="headline" maxFontSizeMultiplier={1.2}>
        {formatCount(hazards.length, 'crash area')} in view
      </AppText>
      <View style={styles.counts}>
        {(['high', 'med', 'low'] as const).map((severity) => {
          const count = hazards.filter((hazard) => hazard.severity === severity).length;
          return (
            <View key={severity} style={styles.count}>
              <View style={[styles.swatch, { backgroundColor: SIGN_COLORS[severity] }]} />
              <AppText variant="secondary" color="textMuted">
                <AppText variant="label">{count.toLocaleString('en-US')}</AppText>{' '}
                {SEVERITY_LABELS[severity]}
              </AppText>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { marginTop: -8 },
  summary: { gap: 6, paddingHorizontal: 4 },
  counts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 18, paddingLeft: 2 },
  count: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  swatch: {
    width: 12,
    height: 12,
    borderWidth: 1,
    borderColor: SIGN_COLORS.glyph,
    borderRadius: 2,
    transform: [{ rotate: '45deg' }],
  },
});
