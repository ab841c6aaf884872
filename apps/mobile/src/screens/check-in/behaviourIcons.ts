import type { IconName } from '../../components/Icon';

const ICONS_BY_BEHAVIOUR = new Map<string, IconName>([
  ['distraction', 'eye-off-outline'],
  ['drowsiness', 'sleep'],
  ['following_distance', 'car-multiple'],
  ['hard_acceleration', 'chevron-triple-up'],
  ['hard_braking', 'car-brake-alert'],
  ['hard_cornering', 'arrow-right-top'],
  ['lane_departure', 'road-variant'],
  ['no_seat_belt', 'seatbelt'],
  ['phone_use', 'cellphone'],
  ['rolling_stop', 'octagon-outline'],
  ['speeding', 'speedometer'],
]);

export function getBehaviourIcon(behaviour: string): IconName {
  return ICONS_BY_BEHAVIOUR.get(behaviour) ?? 'steering';
}
