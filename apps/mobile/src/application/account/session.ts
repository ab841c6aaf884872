import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createApiClient, readBody, type ApiClient, type ApiSchemas } from '../../api/client';
import { hasStatus, isDeactivationError } from '../../api/errors';
import { storedSignIn } from '../../db/repositories/account';
import { DEVICE_OWNER_ID } from '../../db/repositories/storedValues';
import { markTokenSignedOut } from '../../db/repositories/tokenStates';
import type { Driver } from '../../domain/driver';
import type { Connectivity } from '../connectivity';
import { createAsyncListeners } from '../listeners';
import type { Services } from '../services';
import { createTokens, type Tokens } from './tokens';

interface SessionState {
  driver: Driver | null;
  /** When the server last confirmed `driver`. */
  refreshedAtMs: number;
  /** The result of the last token check. Recording and alerts continue in every status. */
  tokenStatus: 'valid' | 'refused' | 'deactivated';
}

export interface Session {
  store: StoreApi<SessionState>;
  tokens: Tokens;
  getDriver(): Driver | null;
  /** Returns the signed-in driver, or throws. */
  requireDriver(): Driver;
  /** Returns a client that sends the token of `driverId`, even after a change of driver. */
  getApiClient(driverId: string): ApiClient;
  /** Restores the last sign-in from the phone, without the server. */
  restore(): Promise<void>;
  refreshDriver(): Promise<void>;
  signIn(credentials: ApiSchemas['LoginRequest']): Promise<void>;
  signOut(): Promise<void>;
  requestResetCode(request: ApiSchemas['ResetRequest']): Promise<void>;
  verifyResetCode(request: ApiSchemas['ResetCode']): Promise<void>;
  /** Sets the password and signs in. */
  resetPassword(request: ApiSchemas['ResetConfirmation']): Promise<void>;
  /** `listener` runs synchronously whenever the ID of the signed-in driver changes. */
  onDriverChange(listener: (previousDriver: Driver | null) => void): () => void;
  /** `listener` runs after a sign-in, but not after `restore` or a re-entered password. */
  onSignIn(listener: (driver: Driver) => Promise<void>): () => void;
  /** `listener` runs while the driver is still signed in, and sign-out waits for it. */
  onBeforeSignOut(listener: (driver: Driver) => Promise<void>): () => void;
}

/** Returns the token status that a 401 indicates, and throws any other `error`. */
function classifyRefusal(error: unknown): SessionState['tokenStatus'] {
  if (!hasStatus(error, 401)) throw error;
  return isDeactivationError(error) ? 'deactivated' : 'refused';
}

export function createSession(
  services: Services,
  connectivity: Connectivity,
  reportError: (error: unknown) => void,
): Session {
  const { apiUrl, clock, database, network } = services;
  const store = createStore<SessionState>(() => ({
    driver: null,
    refreshedAtMs: 0,
    tokenStatus: 'valid',
  }));
  const stateMutex = new Mutex();
  const tokens = createTokens(services, createTokenClient, reportError);
  const anonymousApi = createTokenClient(null);
  const signInListeners = createAsyncListeners<Driver>(reportError);
  const signOutListeners = createAsyncListeners<Driver>(reportError);
  const getDriver = (): Driver | null => store.getState().driver;
  const isSignedIn = (driverId: string): boolean => getDriver()?.id === driverId;

  function createTokenClient(token: string | null): ApiClient {
    return createApiClient({
      baseUrl: apiUrl,
      fetch: network.fetch,
      getToken: async () => token,
      onStatus: connectivity.recordStatus,
    });
  }

  function getApiClient(driverId: string): ApiClient {
    return createApiClient({
      baseUrl: apiUrl,
      fetch: network.fetch,
      getToken: () => tokens.read(driverId),
      onStatus(status) {
        connectivity.recordStatus(status);
        const isRefused = status === 401 || status === 403;
        if (isRefused && isSignedIn(driverId)) refreshDriver().catch(reportError);
      },
    });
  }

  async function storeDriver(driver: Driver): Promise<void> {
    const signIn = { driver, refreshedAtMs: clock.getNowMs() };
    await storedSignIn.write(database, DEVICE_OWNER_ID, signIn);
    store.setState({ ...signIn, tokenStatus: 'valid' });
  }

  async function refreshDriver(): Promise<void> {
    const driverId = getDriver()?.id;
    if (!driverId) return;
    const token = await tokens.read(driverId);
    const result = await readBody(createTokenClient(token).GET('/me')).catch(classifyRefusal);
    await stateMutex.runExclusive(async () => {
      // The driver can sign out, or in again, while the request is in flight.
      if (!isSignedIn(driverId)) return;
      if (typeof result !== 'string') await storeDriver(result);
      else if (token === (await tokens.read(driverId))) store.setState({ tokenStatus: result });
    });
  }

  function requireDriver(): Driver {
    const driver = getDriver();
    if (!driver) throw new Error('No driver is signed in');
    return driver;
  }

  async function completeSignIn({ token, driver }: ApiSchemas['LoginResponse']): Promise<void> {
    const wasSignedIn = isSignedIn(driver.id);
    // After a move to another fleet, the same email belongs to a new driver ID.
    if (getDriver() && !wasSignedIn) await signOut();
    await tokens.replace(driver.id, token);
    await storeDriver(driver);
    if (!wasSignedIn) await signInListeners.notify(driver);
  }

  async function signOut(): Promise<void> {
    const driver = requireDriver();
    await signOutListeners.notify(driver);
    await stateMutex.runExclusive(async () => {
      await database.runTransaction(async (transaction) => {
        await storedSignIn.delete(transaction, DEVICE_OWNER_ID);
        await markTokenSignedOut(transaction, driver.id);
      });
      store.setState(store.getInitialState());
    });
  }

  return {
    store,
    tokens,
    getDriver,
    requireDriver,
    getApiClient,
    refreshDriver,
    signOut,
    onDriverChange: (listener) =>
      store.subscribe(({ driver }, { driver: previousDriver }) => {
        if (driver?.id !== previousDriver?.id) listener(previousDriver);
      }),
    onSignIn: signInListeners.add,
    onBeforeSignOut: signOutListeners.add,

    async restore() {
      const signIn = await storedSignIn.read(database, DEVICE_OWNER_ID);
      if (signIn) store.setState(signIn);
    },
    async signIn(body) {
      await completeSignIn(await readBody(anonymousApi.POST('/auth/login', { body })));
    },
    async requestResetCode(body) {
      await anonymousApi.POST('/auth/reset', { body });
    },
    async verifyResetCode(body) {
      await anonymousApi.POST('/auth/reset/verify', { body });
    },
    async resetPassword(body) {
      await completeSignIn(await readBody(anonymousApi.POST('/auth/reset/confirm', { body })));
    },
  };
}
