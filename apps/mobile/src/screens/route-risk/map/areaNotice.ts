import { getErrorMessage } from '../../../components/errorMessage';
import type { IconName } from '../../../components/Icon';
import type { BoundingBox } from '../../../domain/geometry';
import { hasOverlap } from '../../../domain/mapArea';
import type { AreaHazards } from '../../../hooks/map/useAreaHazards';
import type { Tone } from '../../../theme/colors';

interface AreaNotice {
  icon: IconName;
  tone: Tone;
  title: string;
  message: string;
}

export function hasMissingCells({ missingCells }: AreaHazards, bounds: BoundingBox): boolean {
  return missingCells.some((cell) => hasOverlap(cell, bounds));
}

/** Explains why no hazard is shown in `bounds`. Returns null while `area` is loading. */
export function getEmptyAreaNotice(area: AreaHazards, bounds: BoundingBox): AreaNotice | null {
  if (area.status === 'loading') return null;
  if (area.status === 'tooWide') {
    return {
      icon: 'magnify-plus-outline',
      tone: 'neutral',
      title: 'Zoom in to see crash areas',
      message: 'The map covers too much ground to load them all.',
    };
  }
  if (hasMissingCells(area, bounds)) {
    return {
      icon: 'cloud-off-outline',
      tone: 'warning',
      title: 'This area isn’t downloaded',
      message: `There may be crash areas here. ${getErrorMessage(area.error)}`,
    };
  }
  return {
    icon: 'map-check-outline',
    tone: 'accent',
    title: 'No crash areas here',
    message: 'None are on record. Crashes can still happen on any road.',
  };
}
