import { setAudioModeAsync } from 'expo-audio';

import { createExpoTextToSpeech } from '../expoTextToSpeech';

jest.mock('react-native', () => ({ Platform: { OS: 'ios' } }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  setIsAudioActiveAsync: () => Promise.resolve(),
  createAudioPlayer: () => ({ seekTo: jest.fn(), play: jest.fn(), pause: jest.fn() }),
}));
jest.useFakeTimers();

async function startUtterance() {
  const textToSpeech = createExpoTextToSpeech();
  const controller = new AbortController();
  const outcome = textToSpeech.speak({ text: 'Caution.', volume: 1, signal: controller.signal });
  await jest.advanceTimersByTimeAsync(0);
  jest.clearAllMocks();
  return { textToSpeech, controller, outcome };
}

function getLastInterruptionMode() {
  return jest.mocked(setAudioModeAsync).mock.lastCall?.[0].interruptionMode;
}

it('sets the ducking mode again during an utterance', async () => {
  const { textToSpeech } = await startUtterance();

  await textToSpeech.restoreDucking();

  expect(getLastInterruptionMode()).toBe('duckOthers');
});

it('does not duck after the utterance has ended', async () => {
  const { textToSpeech, controller, outcome } = await startUtterance();
  controller.abort();
  await outcome;

  await textToSpeech.restoreDucking();

  expect(getLastInterruptionMode()).toBe('mixWithOthers');
});
