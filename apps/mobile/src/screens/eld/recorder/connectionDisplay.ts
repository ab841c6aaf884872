import type { DisconnectCause, LinkState } from '../../../application/recorder/recorderLink';
import type { IconName } from '../../../components/Icon';
import type { Tone } from '../../../theme/colors';

export const CONNECTION_DISPLAY: Record<
  LinkState['connection'],
  { label: string; icon: IconName; tone: Tone }
> = {
  idle: { label: 'Not connected', icon: 'truck-outline', tone: 'neutral' },
  connecting: { label: 'Connecting…', icon: 'bluetooth-settings', tone: 'neutral' },
  connected: { label: 'Connected', icon: 'bluetooth-connect', tone: 'accent' },
  disconnected: { label: 'Disconnected', icon: 'bluetooth-off', tone: 'warning' },
};

export const DISCONNECT_HELP: Record<DisconnectCause, { title: string; remedy: string }> = {
  off: {
    title: 'Bluetooth is off',
    remedy: 'Turn on Bluetooth. Mileward then reconnects on its own.',
  },
  denied: {
    title: 'Mileward needs Bluetooth access',
    remedy: 'Allow Bluetooth in Settings. On Android, allow Nearby devices and precise location.',
  },
  unsupported: {
    title: 'This phone can’t connect to the unit',
    remedy: 'It has no Bluetooth Low Energy. Sign in on another phone or tablet.',
  },
  unreachable: {
    title: 'The unit is out of reach',
    remedy: 'Bring your phone into the cab and turn the key. Mileward reconnects on its own.',
  },
  noEngineData: {
    title: 'The unit can’t read the engine',
    remedy: 'Check that its cable is firmly in the truck’s diagnostic port.',
  },
  incompatible: {
    title: 'Mileward can’t read this unit',
    remedy: 'Update Mileward. If that doesn’t help, ask your fleet to update the unit.',
  },
};
