import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { expect, type APIRequestContext } from '@playwright/test';

import { DATABASE_URL, ROOT_DIRECTORY } from '../../scripts/backend';
import { API_URL, INBOX_URL } from './addresses';
import type { Account } from './fixtures';

/** Runs `python -m mileward` on the database of the API under test, and returns its output. */
export async function runOperatorCommand(request: APIRequestContext, args: string[]) {
  const databaseUrl = new URL(DATABASE_URL);
  databaseUrl.pathname = await (await request.get(`${API_URL}/dev/database-name`)).json();
  return execFileSync('.venv/bin/python', ['-m', 'mileward', ...args], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
    env: { ...process.env, DATABASE_URL: databaseUrl.href },
    encoding: 'utf8',
    stdio: 'pipe',
  }).trim();
}

export async function waitForResetCode(request: APIRequestContext, email: string) {
  let code = '';
  await expect(async () => {
    const mails: { to: string; text: string }[] = await (
      await request.get(`${INBOX_URL}/mail`)
    ).json();
    code = mails.find(({ to }) => to === email)?.text.match(/\d{8}/)?.[0] ?? '';
    expect(code).not.toBe('');
  }).toPass({ timeout: 60_000 });
  return code;
}

/** Resets the password as another phone would, which revokes the driver's tokens. */
export async function resetPasswordElsewhere(
  request: APIRequestContext,
  { email, password }: Account,
) {
  await request.post(`${API_URL}/auth/reset`, { data: { email }, failOnStatusCode: true });
  await request.post(`${API_URL}/auth/reset/confirm`, {
    data: { email, password, code: await waitForResetCode(request, email) },
    failOnStatusCode: true,
  });
}

export async function updateDriver({ driverExternalId, fleetApi }: Account, changes: object) {
  const driverPath = `/fleet/drivers/${driverExternalId}`;
  const driver = await (await fleetApi.get(driverPath)).json();
  await fleetApi.put(driverPath, { data: { ...driver, ...changes } });
}
