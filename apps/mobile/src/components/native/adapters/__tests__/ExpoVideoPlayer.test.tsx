import { act, render } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { ExpoVideoPlayer } from '../ExpoVideoPlayer';

const mockPlayer = {
  status: 'loading',
  audioMixingMode: 'auto',
  play: jest.fn(),
  addListener: (name: string, listener: () => void) =>
    DeviceEventEmitter.addListener(name, listener),
};

jest.mock('expo-video', () => ({
  VideoView: () => null,
  useVideoPlayer(_url: string, configurePlayer: (player: unknown) => void) {
    configurePlayer(mockPlayer);
    return mockPlayer;
  },
}));

async function renderPlayer() {
  const callbacks = { onError: jest.fn(), onAudioSessionChange: jest.fn() };
  const { unmount } = await render(
    <ExpoVideoPlayer url="https://storage.test/video.mp4" {...callbacks} />,
  );
  return { ...callbacks, unmount };
}

function emitStatus(status: string) {
  return act(() => DeviceEventEmitter.emit('statusChange', { status }));
}

beforeEach(() => {
  jest.useFakeTimers();
  mockPlayer.play.mockClear();
});

afterEach(() => jest.useRealTimers());

it('mixes with other audio, so that it takes no audio focus', async () => {
  await renderPlayer();

  expect(mockPlayer.audioMixingMode).toBe('mixWithOthers');
});

it('starts playback once, and not again after buffering', async () => {
  await renderPlayer();

  for (const status of ['readyToPlay', 'loading', 'readyToPlay']) await emitStatus(status);

  expect(mockPlayer.play).toHaveBeenCalledTimes(1);
});

it('reports a player error', async () => {
  const { onError } = await renderPlayer();

  await emitStatus('error');

  expect(onError).toHaveBeenCalledTimes(1);
});

it.each([
  { status: 'loading', errorCount: 1 },
  { status: 'readyToPlay', errorCount: 0 },
])(
  'reports $errorCount errors after 15 seconds in status $status',
  async ({ status, errorCount }) => {
    const { onError } = await renderPlayer();
    await emitStatus(status);

    await act(() => jest.advanceTimersByTime(15_000));

    expect(onError).toHaveBeenCalledTimes(errorCount);
  },
);

it('reports an audio session change on mount, on playback and on unmount', async () => {
  const { onAudioSessionChange, unmount } = await renderPlayer();

  await act(() => DeviceEventEmitter.emit('playingChange', { isPlaying: true }));
  await unmount();

  expect(onAudioSessionChange).toHaveBeenCalledTimes(3);
});
