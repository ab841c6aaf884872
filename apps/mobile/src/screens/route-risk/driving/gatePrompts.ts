import type { DriveBlocker } from '../../../application/route-risk/driveGate';
import type { IconName } from '../../../components/Icon';
import type { Disclaimer } from '../../../domain/hazards/disclaimer';
import type { Statement } from './StatementList';

/** `PreviewGate` explains an ended preview, so it has no prompt. */
export type PromptedBlocker = Exclude<DriveBlocker, 'previewEnded'>;
export type GateAction =
  'acceptDisclaimer' | 'requestPermissions' | 'openAppSettings' | 'openLocationSettings';

interface GatePrompt {
  title: string;
  message: string;
  statements: Statement[];
  confirmLabel: string;
  action: GateAction;
}

const DISCLAIMER_ICONS: IconName[] = [
  'alert-outline',
  'map-marker-question-outline',
  'hand-heart-outline',
  'steering',
];

const PERMISSION_PROMPTS: Record<Exclude<PromptedBlocker, 'disclaimer'>, GatePrompt> = {
  permissionsNotRequested: {
    title: 'Set up alerts',
    message: 'Your phone will ask for these next.',
    statements: [
      {
        icon: 'crosshairs-gps',
        title: 'Precise location',
        body: 'To tell which hazards are on your road. Alerts are worked out on your phone.',
      },
      {
        icon: 'layers-outline',
        title: 'Location all the time',
        body: 'So alerts keep working behind your navigation app, or with the screen off.',
      },
      {
        icon: 'bell-outline',
        title: 'Notifications',
        body: 'To warn you if alerts ever stop.',
      },
    ],
    confirmLabel: 'Continue',
    action: 'requestPermissions',
  },
  denied: {
    title: 'Location permission is off',
    message: 'Driving Mode can’t start without your location.',
    statements: [
      {
        icon: 'map-marker-off-outline',
        tone: 'warning',
        title: 'Allow location for Mileward',
        body: 'In Settings, open Location and allow it all the time. Then come back here.',
      },
    ],
    confirmLabel: 'Open Settings',
    action: 'openAppSettings',
  },
  approximate: {
    title: 'Precise location is off',
    message: 'An approximate location can’t tell which road you’re on.',
    statements: [
      {
        icon: 'crosshairs-question',
        tone: 'warning',
        title: 'Turn on precise location',
        body: 'In Settings, open Location and turn on Precise. Then come back here.',
      },
    ],
    confirmLabel: 'Open Settings',
    action: 'openAppSettings',
  },
  servicesOff: {
    title: 'Location is off on this phone',
    message: 'Driving Mode can’t start without your location.',
    statements: [
      {
        icon: 'crosshairs-off',
        tone: 'warning',
        title: 'Turn on location services',
        body: 'In Settings, turn on location for the whole phone. Then come back here.',
      },
    ],
    confirmLabel: 'Open Settings',
    action: 'openLocationSettings',
  },
};

export function getGatePrompt(blocker: PromptedBlocker, disclaimer: Disclaimer): GatePrompt {
  if (blocker !== 'disclaimer') return PERMISSION_PROMPTS[blocker];
  return {
    title: 'Before you drive',
    message: 'Please read this before using Driving Mode.',
    statements: disclaimer.statements.map((statement, index) => ({
      ...statement,
      icon: DISCLAIMER_ICONS[index] ?? 'information-outline',
    })),
    confirmLabel: 'Agree',
    action: 'acceptDisclaimer',
  };
}
