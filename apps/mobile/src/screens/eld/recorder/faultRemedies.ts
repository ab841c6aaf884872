import type { FaultCode } from '../../../domain/recorder/faults';

export const FAULT_REMEDIES: Record<FaultCode, string> = {
  P: 'The truck was driven for 30 minutes or more without Mileward. Add any missing driving to your log.',
  E: 'Keep your phone in the cab with Bluetooth on while the engine runs, and check the unit’s cable.',
  T: 'It’s more than 10 minutes off. Turn on automatic date and time in your phone’s settings, and connect to the truck.',
  L: 'Allow precise location all the time, and mount the phone where it can see the sky.',
  R: 'Free up storage on this phone. Don’t close or delete Mileward: it holds your records, and saves them once there’s room.',
  S: 'Get a signal and open Mileward. If this stays, your fleet must check its transfer setup. An officer can still read your logs in the Roadside tab.',
  O: 'Ask your fleet to check the vehicle unit.',
  1: 'Open Mileward before you start the engine, and check your log for missing driving.',
  2: 'Reconnect to the vehicle unit.',
  3: 'There was no GPS position at your last status change. Type your location at the next one if asked.',
  4: 'Get a signal and open Mileward, which then checks again.',
  5: 'Claim the drives that are yours. Your fleet has to explain the rest.',
  6: 'Check your log for the time without a connection, and add any driving that’s missing.',
};

// 49 CFR 395.34.
export const MALFUNCTION_STEPS = [
  'Tell your fleet in writing within 24 hours.',
  'Rebuild today and the last 7 days on paper, unless Mileward still shows them.',
  'Keep paper logs until it’s fixed. Your fleet has 8 days to fix it.',
];
