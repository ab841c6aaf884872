import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient, readBody, type ApiClient } from '../../api/client';
import { storedSignIn } from '../../db/repositories/account';
import { DEVICE_OWNER_ID } from '../../db/repositories/storedValues';
import type { Driver } from '../../domain/driver';
import type { Connectivity } from '../connectivity';
import { createAsyncListeners } from '../listeners';
import type { Services } from '../services';

interface SessionState {
  driver: Driver | null;
  /** When the server last confirmed `driver`. */
  refreshedAtMs: number;
  /** The server refused the token. Recording and alerts continue until the driver signs in again. */
  needsPassword: boolean;
}

export interface Session {
  store: StoreApi<SessionState>;
  getDriver(): Driver | null;
  /** Returns the signed-in driver, or throws. */
  requireDriver(): Driver;
  /** The signed-in driver's token. */
  getToken(): Promise<string | null>;
  /** Returns a client that sends the token of `driverId`, whoever is signed in by then. */
  getApiClient(driverId: string): ApiClient;
  /** Restores the last sign-in from the phone, without the server. */
  restore(): Promise<void>;
  refreshDriver(): Promise<void>;
  signIn(credentials: { email: string; password: string }): Promise<void>;
  signOut(): Promise<void>;
  /** `listener` runs after a sign-in, and not after `restore`. */
  onSignIn(listener: (driver: Driver) => Promise<void>): () => void;
  /** `listener` runs while the driver is still signed in, and sign-out waits for it. */
  onBeforeSignOut(listener: (driver: Driver) => Promise<void>): () => void;
}

function getTokenKey(driverId: string): string {
  return `token.${driverId}`;
}

export function createSession(
  { apiUrl, clock, database, network, secureStorage }: Services,
  connectivity: Connectivity,
  reportError: (error: unknown) => void,
): Session {
  const store = createStore<SessionState>(() => ({
    driver: null,
    refreshedAtMs: 0,
    needsPassword: false,
  }));
  const signInListeners = createAsyncListeners<Driver>(reportError);
  const signOutListeners = createAsyncListeners<Driver>(reportError);
  const getDriver = (): Driver | null => store.getState().driver;

  async function readToken(driverId: string | undefined): Promise<string | null> {
    return driverId ? secureStorage.getItem(getTokenKey(driverId)) : null;
  }

  function getApiClient(driverId?: string): ApiClient {
    return createApiClient({
      baseUrl: apiUrl,
      fetch: network.fetch,
      getToken: () => readToken(driverId),
      onStatus(status) {
        connectivity.recordStatus(status);
        if (!driverId || driverId !== getDriver()?.id) return;
        if (status === 401) store.setState({ needsPassword: true });
        if (status === 403) refreshDriver().catch(reportError);
      },
    });
  }

  async function storeDriver(driver: Driver): Promise<void> {
    const signIn = { driver, refreshedAtMs: clock.getNowMs() };
    await storedSignIn.write(database, DEVICE_OWNER_ID, signIn);
    store.setState({ ...signIn, needsPassword: false });
  }

  async function refreshDriver(): Promise<void> {
    const driverId = getDriver()?.id;
    if (!driverId) return;
    const driver = await readBody(getApiClient(driverId).GET('/me'));
    if (getDriver()?.id === driverId) await storeDriver(driver);
  }

  function requireDriver(): Driver {
    const driver = getDriver();
    if (!driver) throw new Error('No driver is signed in');
    return driver;
  }

  return {
    store,
    getDriver,
    requireDriver,
    getToken: () => readToken(getDriver()?.id),
    getApiClient,
    refreshDriver,
    onSignIn: signInListeners.add,
    onBeforeSignOut: signOutListeners.add,

    async restore() {
      const signIn = await storedSignIn.read(database, DEVICE_OWNER_ID);
      if (signIn) store.setState(signIn);
    },

    async signIn(credentials) {
      const { token, driver } = await readBody(
        getApiClient().POST('/auth/login', { body: credentials }),
      );
      await secureStorage.setItem(getTokenKey(driver.id), token);
      await storeDriver(driver);
      await signInListeners.notify(driver);
    },

    async signOut() {
      await signOutListeners.notify(requireDriver());
      await storedSignIn.delete(database, DEVICE_OWNER_ID);
      store.setState(store.getInitialState());
    },
  };
}
