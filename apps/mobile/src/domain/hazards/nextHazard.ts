import { LOOKAHEAD_ANGLE_DEG, LOOKAHEAD_DISTANCE_M } from './alertRules';
import { isAhead, isTriggered, type HazardApproach } from './trigger';

export interface NextHazard extends HazardApproach {
  /** The vehicle has come within the hazard's warning distance, heading toward it. */
  isImminent: boolean;
}

/**
 * Selects the nearest hazard in a narrow cone ahead. The hazard on display, `current`, stays
 * eligible in a wider cone, so that a bend does not make it flicker.
 */
export function selectNextHazard(
  approaches: HazardApproach[],
  current: NextHazard | null,
): NextHazard | null {
  const [nearest] = approaches
    .filter(({ hazard, distanceM }) => hazard.active && distanceM <= LOOKAHEAD_DISTANCE_M)
    .filter((approach) =>
      approach.hazard.id === current?.hazard.id
        ? isAhead(approach)
        : approach.offCourseDeg <= LOOKAHEAD_ANGLE_DEG || isTriggered(approach),
    )
    .sort((first, second) => first.distanceM - second.distanceM);
  if (!nearest) return null;

  const wasImminent = nearest.hazard.id === current?.hazard.id && current.isImminent;
  return { ...nearest, isImminent: wasImminent || isTriggered(nearest) };
}
