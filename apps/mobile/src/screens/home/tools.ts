import type { IconName } from '../../components/Icon';
import type { EntitlementName } from '../../domain/driver';

export const LOCKED_MESSAGE = 'Ask your fleet to enable this';

export const TOOLS: Record<
  EntitlementName,
  { title: string; icon: IconName; description: string }
> = {
  eld: {
    title: 'ELD',
    icon: 'timer-outline',
    description:
      'ELD keeps your hours, inspections and roadside logs. It needs a fleet subscription.',
  },
  checkin: {
    title: 'Check-in',
    icon: 'play-box-outline',
    description:
      'Check-in shows your event videos and driving trends. It needs a fleet subscription.',
  },
};
