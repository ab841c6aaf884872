import { test as base, expect, type APIRequestContext, type Page } from '@playwright/test';

import type { DevControls } from '../../apps/mobile/dev/controls';
import { API_URL } from './addresses';

export interface Account {
  driverId: string;
  driverExternalId: string;
  email: string;
  password: string;
  /** Calls the fleet API with the key of the driver's fleet. */
  fleetApi: APIRequestContext;
}

/** The seeded driver, who has a log, inspections and events. */
export const DEMO_CREDENTIALS = { email: 'driver@example.com', password: 'mileward-demo' };

export const test = base.extend<{
  createAccount(entitlements: string[], colleague?: Account): Promise<Account>;
}>({
  /** Creates a driver in the fleet of `colleague`, or in a new fleet with the vehicle "214". */
  createAccount: async ({ request, playwright }, provide) => {
    await provide(async (entitlements, colleague) => {
      const response = await request.post(`${API_URL}/dev/accounts`, {
        data: { entitlements, colleagueId: colleague?.driverId },
        failOnStatusCode: true,
      });
      const { apiKey, ...account } = await response.json();
      if (colleague) return { ...account, fleetApi: colleague.fleetApi };
      const fleetApi = await playwright.request.newContext({
        baseURL: API_URL,
        extraHTTPHeaders: { 'X-API-Key': apiKey },
        failOnStatusCode: true,
      });
      return { ...account, fleetApi };
    });
  },

  page: async ({ page }, provide) => {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provide(page);
    expect(uncaughtErrors).toEqual([]);
  },
});

export async function signIn(page: Page, { email, password }: typeof DEMO_CREDENTIALS) {
  await page.goto('/?panel=off');
  await page.getByLabel('Email').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await pressButton(page, 'Sign in');
  await expect(page.getByText(/^Good (morning|afternoon|evening)$/)).toBeVisible();
}

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** Runs `operation` in the page, on the fakes and the runtime. It cannot use outer variables. */
export async function controlApp<Result, Argument>(
  page: Page,
  operation: (controls: DevControls, argument: Argument) => Result,
  argument?: Argument,
) {
  const controls = await page.evaluateHandle(() => window.mileward);
  return controls.evaluate(operation, argument);
}

export function setNetworkMode(page: Page, mode: 'online' | 'offline' | 'stalled') {
  return controlApp(
    page,
    ({ fakes }, value) => fakes.network.store.setState({ mode: value }),
    mode,
  );
}

/** Advances the app's clock while the fake truck drives. */
export function driveVehicle(
  page: Page,
  options: { speedMph: number; durationSec: number; stepSec?: number },
) {
  return controlApp(page, ({ fakes }, value) => fakes.vehicle.drive(value), options);
}

export function getSpokenTexts(page: Page) {
  return controlApp(page, ({ fakes }) => fakes.textToSpeech.getSpokenTexts());
}
