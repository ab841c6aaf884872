import type { IconName } from '../../../components/Icon';
import { MALFUNCTION_STEPS } from '../recorder/faultRemedies';

export interface Instructions {
  title: string;
  subtitle: string;
  icon: IconName;
  steps: string[];
}

/** The two instruction sheets that 49 CFR 395.22(h) requires in the vehicle. */
export const INSTRUCTIONS: Instructions[] = [
  {
    title: 'Transfer instructions',
    subtitle: 'How to send these logs to an officer',
    icon: 'send-outline',
    steps: [
      'With the truck stopped, open ELD, then Roadside, and tap Send to officer.',
      'Choose the method the officer asks for: web services or email.',
      'Enter the routing code the officer gives you, and tap Continue.',
      'Check the details and tap Send logs. Today and the previous 7 days go to FMCSA.',
      'If they can’t be sent, tap Lock and show the officer this screen. It works without signal.',
    ],
  },
  {
    title: 'Malfunction instructions',
    subtitle: 'What to do if the ELD stops working',
    icon: 'alert-outline',
    steps: [
      ...MALFUNCTION_STEPS,
      'Show your paper logs at any inspection. Always carry blank grids for 8 days.',
    ],
  },
];
