import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { SavedDataBanner } from '../../../components/SavedDataBanner';
import type { BoundingBox } from '../../../domain/geometry';
import { containsPosition } from '../../../domain/mapArea';
import type { AreaHazards } from '../../../hooks/map/useAreaHazards';
import { hasMissingCells } from './areaNotice';

type Props = Readonly<{ area: AreaHazards; bounds: BoundingBox }>;

/** Says that what is shown of `bounds` comes from the saved cells, and whether it is complete. */
export function AreaBanner({ area, bounds }: Props): ReactNode {
  if (area.savedAtMs === null) return null;
  if (!hasMissingCells(area, bounds)) {
    return (
      <SavedDataBanner
        error={area.error}
        updatedAtMs={area.savedAtMs}
        onRetry={area.retryDownload}
      />
    );
  }
  if (!area.hazards.some((hazard) => containsPosition(bounds, hazard))) return null;
  return (
    <Banner
      tone="warning"
      icon="cloud-off-outline"
      title="Part of this area isn’t downloaded"
      action={{ label: 'Retry', onPress: area.retryDownload }}
    />
  );
}
