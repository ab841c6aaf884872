import type { IconName } from '../../../components/Icon';
import type { AlertStatus } from '../../../domain/hazards/alertStatus';
import type { Tone } from '../../../theme/colors';

export const STATUS_DISPLAY: Record<AlertStatus, { label: string; icon: IconName; tone: Tone }> = {
  on: { label: 'Alerts on', icon: 'check-circle', tone: 'accent' },
  muted: { label: 'Muted', icon: 'volume-off', tone: 'warning' },
  waitingForGps: { label: 'No GPS', icon: 'crosshairs-question', tone: 'danger' },
  noHazardData: { label: 'No hazard data', icon: 'map-marker-off', tone: 'danger' },
  foregroundOnly: { label: 'Foreground only', icon: 'cellphone', tone: 'warning' },
  voiceUnavailable: { label: 'Voice unavailable', icon: 'account-voice-off', tone: 'warning' },
};
