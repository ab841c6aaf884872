import { expect, type Page } from '@playwright/test';

import type { FakeRecorderState } from '../../apps/mobile/dev/fakes/fakeRecorder';
import { controlApp } from './fixtures';

export function waitForRecorderConnection(page: Page) {
  return expect
    .poll(() => controlApp(page, ({ runtime }) => runtime.recorder.store.getState().connection))
    .toBe('connected');
}

/** Selects vehicle "214" for the signed-in driver from any screen, and waits for the connection. */
export async function connectVehicle(page: Page) {
  await controlApp(page, async ({ runtime: { locationFeed, recorder, session } }) => {
    const { data } = await session.getApiClient(session.requireDriver().id).GET('/vehicles');
    await locationFeed.getCurrentFix();
    await recorder.selectVehicle(data?.find(({ unitNumber }) => unitNumber === '214') ?? null);
  });
  await waitForRecorderConnection(page);
}

export function setRecorderState(page: Page, state: Partial<FakeRecorderState>) {
  return controlApp(page, ({ fakes }, value) => fakes.recorder.store.setState(value), state);
}

export function setEngineOn(page: Page, isEngineOn: boolean) {
  return controlApp(
    page,
    ({ fakes: { vehicle } }, value) => {
      vehicle.store.setState({ isEngineOn: value });
      return vehicle.tick(0);
    },
    isEngineOn,
  );
}
