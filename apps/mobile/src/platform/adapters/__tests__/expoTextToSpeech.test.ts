import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { createExpoTextToSpeech } from '../expoTextToSpeech';

const mockCalls: string[] = [];

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async (mode) => mockCalls.push(mode.interruptionMode)),
  setIsAudioActiveAsync: jest.fn(async (isActive) =>
    mockCalls.push(isActive ? 'activate' : 'deactivate'),
  ),
  createAudioPlayer: jest.fn(() => ({
    seekTo: async () => mockCalls.push('seek'),
    play: () => mockCalls.push('play'),
    pause: () => mockCalls.push('pause'),
  })),
}));
jest.mock('expo-speech', () => ({
  speak: jest.fn(() => mockCalls.push('speak')),
  stop: jest.fn(async () => mockCalls.push('stopSpeech')),
  getAvailableVoicesAsync: jest.fn(),
}));

const CHIME_DURATION_MS = 600;
const PENDING_FOREVER = new Promise<never>(() => undefined);

async function startUtterance() {
  const controller = new AbortController();
  const textToSpeech = createExpoTextToSpeech();
  const outcome = textToSpeech.speak({
    text: 'Caution.',
    volume: 0.5,
    signal: controller.signal,
  });
  await jest.advanceTimersByTimeAsync(CHIME_DURATION_MS);
  const options = jest.mocked(Speech.speak).mock.calls[0]![1] as Record<string, () => void>;
  return { controller, options, outcome, textToSpeech };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  mockCalls.length = 0;
  Platform.OS = 'android';
});

it('plays a clip before it speaks, because speech alone does not duck on Android', async () => {
  await startUtterance();

  expect(mockCalls).toEqual(['duckOthers', 'activate', 'seek', 'play', 'speak']);
});

it('ducks on iOS for the utterance only', async () => {
  Platform.OS = 'ios';
  const { options, outcome } = await startUtterance();

  options.onDone!();
  await outcome;

  expect(mockCalls.join(' ')).toBe(
    'mixWithOthers duckOthers activate seek play speak pause deactivate mixWithOthers',
  );
});

it('plays in the background and with the silent switch on', async () => {
  await startUtterance();

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ shouldPlayInBackground: true, playsInSilentMode: true }),
  );
});

it('keeps the end of the clip from cutting off the speech', async () => {
  await startUtterance();

  expect(createAudioPlayer).toHaveBeenCalledWith(expect.anything(), {
    keepAudioSessionActive: true,
  });
});

it.each([
  { os: 'android', language: 'en' },
  { os: 'ios', language: 'en-US' },
] as const)('speaks $language at the given volume on $os', async ({ os, language }) => {
  Platform.OS = os;

  const { options } = await startUtterance();

  expect(options).toMatchObject({ language, volume: 0.5, useApplicationAudioSession: true });
});

it('holds the audio while the speech runs', async () => {
  const { options } = await startUtterance();

  options.onStart!();
  await jest.advanceTimersByTimeAsync(9000);

  expect(mockCalls).not.toContain('deactivate');
});

describe('releases ducking', () => {
  it.each([
    { callback: 'onDone', expectedOutcome: 'spoken' },
    { callback: 'onStopped', expectedOutcome: 'stopped' },
    { callback: 'onError', expectedOutcome: 'failed' },
  ])('after $callback', async ({ callback, expectedOutcome }) => {
    const { options, outcome } = await startUtterance();

    options[callback]!();

    expect(await outcome).toBe(expectedOutcome);
    expect(mockCalls.slice(-2)).toEqual(['pause', 'deactivate']);
  });

  it('when the engine does not start within 3 s', async () => {
    const { outcome } = await startUtterance();

    await jest.advanceTimersByTimeAsync(3000);

    expect(await outcome).toBe('failed');
    expect(mockCalls.slice(-3)).toEqual(['stopSpeech', 'pause', 'deactivate']);
  });

  it('when the engine does not finish within 10 s', async () => {
    const { options, outcome } = await startUtterance();

    options.onStart!();
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await outcome).toBe('failed');
    expect(mockCalls.slice(-3)).toEqual(['stopSpeech', 'pause', 'deactivate']);
  });

  it('when the utterance is aborted', async () => {
    const { controller, outcome } = await startUtterance();

    controller.abort();

    expect(await outcome).toBe('stopped');
    expect(mockCalls.slice(-3)).toEqual(['stopSpeech', 'pause', 'deactivate']);
  });

  it('when activation is refused during a phone call', async () => {
    jest.mocked(setIsAudioActiveAsync).mockRejectedValueOnce(new Error('insufficient priority'));
    const utterance = { text: 'Caution.', volume: 1, signal: new AbortController().signal };

    await expect(createExpoTextToSpeech().speak(utterance)).rejects.toThrow(
      'insufficient priority',
    );

    expect(mockCalls).toEqual(['duckOthers', 'pause', 'deactivate']);
  });

  it('on a second attempt when the first deactivation fails', async () => {
    const { options, outcome } = await startUtterance();
    jest.mocked(setIsAudioActiveAsync).mockRejectedValueOnce(new Error('session is busy'));

    options.onDone!();
    await outcome;

    expect(mockCalls.at(-1)).toBe('deactivate');
  });
});

describe('a native call that never settles', () => {
  it('rejects the utterance if it precedes the chime', async () => {
    jest.mocked(setIsAudioActiveAsync).mockReturnValueOnce(PENDING_FOREVER);
    const utterance = { text: 'Caution.', volume: 1, signal: new AbortController().signal };

    const error = createExpoTextToSpeech().speak(utterance).catch(String);
    await jest.advanceTimersByTimeAsync(3000);

    expect(await error).toContain('timed out');
  });

  it('does not prevent the release of ducking', async () => {
    jest.mocked(Speech.stop).mockReturnValueOnce(PENDING_FOREVER);
    const { controller } = await startUtterance();

    controller.abort();
    await jest.advanceTimersByTimeAsync(3000);

    expect(mockCalls.at(-1)).toBe('deactivate');
  });
});

describe('when iOS refuses both attempts to deactivate', () => {
  async function finishUtterance() {
    Platform.OS = 'ios';
    const { options, outcome, textToSpeech } = await startUtterance();
    const error = new Error('session is busy');
    jest.mocked(setIsAudioActiveAsync).mockRejectedValueOnce(error).mockRejectedValueOnce(error);
    options.onDone!();
    return { outcome: await outcome, textToSpeech };
  }

  it('still reports the utterance as spoken', async () => {
    const { outcome } = await finishUtterance();

    expect(outcome).toBe('spoken');
  });

  it('deactivates on the next releaseAudio', async () => {
    const { textToSpeech } = await finishUtterance();

    await textToSpeech.releaseAudio();

    expect(mockCalls.slice(-2)).toEqual(['deactivate', 'mixWithOthers']);
  });
});

describe('restoreDucking on iOS', () => {
  it('sets the ducking mode again during an utterance', async () => {
    Platform.OS = 'ios';
    const { textToSpeech } = await startUtterance();

    await textToSpeech.restoreDucking();

    expect(mockCalls.at(-1)).toBe('duckOthers');
  });

  it('does not duck after the utterance has ended', async () => {
    Platform.OS = 'ios';
    const { controller, outcome, textToSpeech } = await startUtterance();
    controller.abort();
    await outcome;

    await textToSpeech.restoreDucking();

    expect(mockCalls.at(-1)).toBe('mixWithOthers');
  });
});

it.each([
  { engine: 'lists a voice', voices: Promise.resolve([{}]), expected: true },
  { engine: 'lists no voice', voices: Promise.resolve([]), expected: false },
  { engine: 'never answers', voices: PENDING_FOREVER, expected: false },
])('reports $expected for an engine that $engine', async ({ voices, expected }) => {
  jest.mocked(Speech.getAvailableVoicesAsync).mockReturnValue(voices as Promise<Speech.Voice[]>);

  const isAvailable = createExpoTextToSpeech().prepareEngine();
  await jest.advanceTimersByTimeAsync(3000);

  expect(await isAvailable).toBe(expected);
});
