import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';

import { createFakes, createFakeServices, type Fakes } from '../../dev/fakes';
import { createMemoryStorage, type FakeStorage } from '../../dev/fakes/environment';
import { createAppRuntime, type AppRuntime } from '../application/runtime';
import { createDatabase, type Database } from '../db/database';
import type { Driver } from '../domain/driver';
import { buildDriver } from './builders/driver';
import { createFakeServer, type FakeServer } from './servers/fakeServer';
import { createMemoryConnection } from './sqliteConnection';
import { TEST_START_MS } from './time';

/** The real runtime on real SQLite, with the fakes of dev/ and a fake server. */
export interface TestApp {
  runtime: AppRuntime;
  fakes: Fakes;
  server: FakeServer;
  database: Database;
  loggedErrors: unknown[];
  signIn(driver?: Driver): Promise<Driver>;
  /** Simulates process death: only the database and the fakes' persistent state survive. */
  restart(options?: { isHeadless: boolean }): Promise<TestApp>;
}

interface PersistentState {
  sqlite: Sqlite.Database;
  storage: FakeStorage;
  startMs: number;
}

const EVENT_LOOP_TURN_COUNT = 10;

/** Drains the event loop of unawaited work, such as an upload after a commit. */
export async function flushAsyncWork(): Promise<void> {
  for (let turn = 0; turn < EVENT_LOOP_TURN_COUNT; turn += 1) await setImmediate();
}

/** Starts a fresh install with nobody signed in. Its clock moves only when a test advances it. */
export function createTestApp({
  server = createFakeServer(),
  startMs = TEST_START_MS,
} = {}): Promise<TestApp> {
  return launchApp(
    { sqlite: new Sqlite(':memory:'), storage: createMemoryStorage(), startMs },
    server,
    false,
  );
}

async function launchApp(
  state: PersistentState,
  server: FakeServer,
  isHeadless: boolean,
): Promise<TestApp> {
  const fakes = createFakes({
    storage: state.storage,
    getBaseMs: () => state.startMs,
    sendRequest: server.sendRequest,
    socketTransport: server.sockets,
  });
  fakes.appLifecycle.store.setState({ isInForeground: !isHeadless });
  const database = createDatabase(async () => createMemoryConnection(state.sqlite));
  const loggedErrors: unknown[] = [];
  const runtime = createAppRuntime(
    createFakeServices(fakes, {
      apiUrl: 'https://api.test',
      appVersion: '1.2.3',
      database,
      generateId: randomUUID,
      logError: (error) => loggedErrors.push(error),
    }),
  );
  await runtime.start();
  await flushAsyncWork();

  return {
    runtime,
    fakes,
    server,
    database,
    loggedErrors,

    async signIn(driver = buildDriver()) {
      server.route('POST /auth/login', () => ({ token: `token-${driver.id}`, driver }));
      server.route('GET /me', () => driver);
      await runtime.session.signIn({ email: driver.email, password: 'test-password' });
      await flushAsyncWork();
      return driver;
    },

    // The copy keeps unfinished work of the old runtime away from the new one's database.
    restart: (options) => {
      runtime.liveUpdates.disconnect();
      return launchApp(
        { ...state, sqlite: new Sqlite(state.sqlite.serialize()) },
        server,
        options?.isHeadless ?? false,
      );
    },
  };
}
