import { flushAsyncWork, type TestApp } from '../testApp';

export async function setNetworkMode(
  { fakes }: TestApp,
  mode: 'online' | 'offline',
): Promise<void> {
  fakes.network.store.setState({ mode });
  await flushAsyncWork();
}

/** Advances the clock `stepCount` times by `stepMs`, and flushes asynchronous work after each. */
export async function advanceClock(
  { fakes }: TestApp,
  stepMs: number,
  stepCount = 1,
): Promise<void> {
  for (let stepIndex = 0; stepIndex < stepCount; stepIndex += 1) {
    fakes.clock.advance(stepMs);
    await flushAsyncWork();
  }
}

export function getNotificationTitles({ fakes }: TestApp): string[] {
  return fakes.notifications.getShownNotifications().map(({ title }) => title);
}
