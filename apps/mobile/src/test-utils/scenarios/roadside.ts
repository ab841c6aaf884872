import type { ApiSchemas } from '../../api/client';
import type { LogEvent } from '../../domain/eld/events';
import { buildDriver, buildDriverWithEldExpiry } from '../builders/driver';
import { simulateLog } from '../builders/simulatedLog';
import type { FakeServer } from '../servers/fakeServer';
import { createTestApp, type TestApp } from '../testApp';
import { TEST_START_MS } from '../time';
import { signInWithLog } from './dutyLog';

const REGISTRATION = { registrationId: 'TEST', eldIdentifier: 'MWDEV1' };

export const EXPIRED_DRIVER = buildDriverWithEldExpiry(TEST_START_MS - 1);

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
