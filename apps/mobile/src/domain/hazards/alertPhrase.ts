import { METERS_PER_FOOT, roundToStep, type Units } from '../units';
import { getHazardTitle, type Hazard } from './hazard';

const MIN_QUARTER_MILE_FT = 1050;
const MAX_QUARTER_MILE_FT = 1950;

function formatSpokenDistance(distanceM: number, units: Units): string {
  if (units === 'metric') return `${Math.max(roundToStep(distanceM, 50), 50)} meters`;
  const distanceFt = distanceM / METERS_PER_FOOT;
  if (distanceFt >= MIN_QUARTER_MILE_FT && distanceFt <= MAX_QUARTER_MILE_FT) {
    return 'a quarter mile';
  }
  return `${Math.max(roundToStep(distanceFt, 100), 100)} feet`;
}

/**
 * The first word is redundant, because Bluetooth can clip it. The phrase names no lane or
 * direction, because a position cannot tell them apart.
 */
export function buildAlertPhrase(
  hazard: Pick<Hazard, 'type' | 'severity'>,
  distanceM: number,
  units: Units,
): string {
  const firstWord = hazard.severity === 'high' ? 'Warning' : 'Caution';
  return `${firstWord}. ${getHazardTitle(hazard.type)} in ${formatSpokenDistance(distanceM, units)}.`;
}
