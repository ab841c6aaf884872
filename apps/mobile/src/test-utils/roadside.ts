import type { ApiSchemas } from '../api/client';
import type { LogEvent } from '../domain/eld/events';
import { buildDriver, TEST_START_MS } from './builders';
import { signInWithLog } from './dutyLogServer';
import type { FakeServer } from './fakeServer';
import { simulateLog } from './simulatedLog';
import { createTestApp, type TestApp } from './testApp';

const REGISTRATION = { registrationId: 'TEST', eldIdentifier: 'MWDEV1' };

export const EXPIRED_DRIVER = buildDriver({
  entitlementExpiries: [{ name: 'eld', expiresAt: new Date(TEST_START_MS - 1).toISOString() }],
});

export function setTransferOutcome(
  server: FakeServer,
  status: ApiSchemas['TransferResponse']['status'],
  rejectionReason: string | null = null,
): void {
  server.route('GET /roadside/transfer/:id', () => ({ status, rejectionReason }));
}

/** Signs in with a log, against a registered server whose transfers stay in `sending`. */
export async function createRoadsideApp(
  events: readonly LogEvent[] = simulateLog(8).events,
  driver = buildDriver(),
): Promise<TestApp> {
  const app = await createTestApp();
  app.server.route('GET /roadside/configuration', (): ApiSchemas['TransferConfiguration'] => ({
    ...REGISTRATION,
    methods: ['web_services', 'email'],
    isOperational: true,
  }));
  app.server.route('POST /roadside/authentication-values', () => ({
    ...REGISTRATION,
    authenticationValue: '0123456789ABCDEF0123',
  }));
  app.server.route('POST /roadside/transfer', () => ({ status: 'sending', rejectionReason: null }));
  setTransferOutcome(app.server, 'sending');
  await signInWithLog(app, events, driver);
  return app;
}
