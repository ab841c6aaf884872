import { act, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '../../App';
import { FakeDatePicker } from '../../dev/views/FakeDatePicker';
import { FakeSignaturePad } from '../../dev/views/FakeSignaturePad';
import { FakeTimePicker } from '../../dev/views/FakeTimePicker';
import type { NativeComponents } from '../components/native/NativeComponents';
import { FakeVideoPlayer } from './screens/FakeVideoPlayer';
import { ListMapView } from './screens/ListMapView';
import { flushAsyncWork, type TestApp } from './testApp';

/** Renders the whole app, so a test reaches a screen the way a driver does. */
export async function renderApp(
  app: TestApp,
  overrides: Partial<NativeComponents> = {},
): Promise<void> {
  const nativeComponents = {
    DatePicker: FakeDatePicker,
    MapView: ListMapView,
    SignaturePad: FakeSignaturePad,
    TimePicker: FakeTimePicker,
    VideoPlayer: FakeVideoPlayer,
    ...overrides,
  };
  await render(<App runtime={app.runtime} nativeComponents={nativeComponents} />);
  await act(flushAsyncWork);
}

/** Runs `operation` on the fakes or the runtime while the app is rendered. */
export async function runAndFlush(operation: () => unknown): Promise<void> {
  await act(async () => {
    await operation();
    await flushAsyncWork();
  });
}

/** Waits for the button, presses it, and flushes the asynchronous work that it starts. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
  await act(flushAsyncWork);
}

/** Like `pressButton`, for a filter chip or a tab. */
export async function pressControl(role: 'radio' | 'tab', name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
  await act(flushAsyncWork);
}
