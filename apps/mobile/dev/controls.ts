import type { AppRuntime } from '../src/application/runtime';
import type { Fakes } from './fakes';

/** What the control panel operates. End-to-end tests reach it as `window.mileward`. */
export type DevControls = Readonly<{ runtime: AppRuntime; fakes: Fakes }>;

declare global {
  interface Window {
    mileward: DevControls;
  }
}

/** Calls a route of server/dev directly, whatever the state of the fake network. */
export async function postDevRoute(
  runtime: AppRuntime,
  path: string,
  body: object,
): Promise<unknown> {
  const response = await fetch(`${runtime.services.apiUrl}/dev${path}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST /dev${path} returned HTTP ${response.status}`);
  return response.json();
}
