import { Mutex } from 'async-mutex';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';

import { readBody, type ApiClient } from '../../api/client';
import { hasStatus } from '../../api/errors';
import { hasPendingEntries } from '../../db/repositories/outbox';
import {
  deleteTokenState,
  listTokenStates,
  markTokenRenewed,
  saveTokenState,
  type TokenState,
} from '../../db/repositories/tokenStates';
import type { Services } from '../services';

/** One token per driver, because a signed-out driver's records upload under their own token. */
export interface Tokens {
  read(driverId: string): Promise<string | null>;
  /** Stores the token of a new sign-in, and revokes the one that it replaces. */
  replace(driverId: string, token: string): Promise<void>;
  renewIfDue(): Promise<void>;
  /** Revokes each signed-out token, or restricts it to uploads while it has pending records. */
  releaseSignedOut(): Promise<void>;
}

// A token is valid for 30 days, so a phone can stay offline for 29 days.
const RENEWAL_AGE_MS = hoursToMilliseconds(24);

function getTokenKey(driverId: string): string {
  return `token.${driverId}`;
}

export function createTokens(
  { clock, database, secureStorage }: Services,
  createClient: (token: string | null) => ApiClient,
  reportError: (error: unknown) => void,
): Tokens {
  // Without the mutex, a slow sign-out could revoke the token of the same driver's next sign-in.
  const mutex = new Mutex();

  function readToken(driverId: string): Promise<string | null> {
    return secureStorage.getItem(getTokenKey(driverId));
  }

  async function storeToken(driverId: string, token: string): Promise<void> {
    await secureStorage.setItem(getTokenKey(driverId), token);
    await saveTokenState(database, { driverId, issuedAtMs: clock.getNowMs(), phase: 'signedIn' });
  }

  async function sendLogout(token: string | null, hasPendingUploads: boolean): Promise<void> {
    try {
      await createClient(token).POST('/auth/logout', { body: { hasPendingUploads } });
    } catch (error) {
      // A 401 means that the token is revoked or expired already.
      if (!hasStatus(error, 401)) throw error;
    }
  }

  async function renewToken({ driverId, issuedAtMs, phase }: TokenState): Promise<void> {
    if (phase !== 'signedIn' || Math.abs(clock.getNowMs() - issuedAtMs) < RENEWAL_AGE_MS) return;
    const { token } = await readBody(createClient(await readToken(driverId)).POST('/auth/refresh'));
    await secureStorage.setItem(getTokenKey(driverId), token);
    await markTokenRenewed(database, driverId, clock.getNowMs());
  }

  async function releaseToken(state: TokenState): Promise<void> {
    const { driverId, phase } = state;
    if (phase === 'signedIn') return;
    const hasPendingUploads = await hasPendingEntries(database, driverId);
    if (hasPendingUploads && phase === 'uploadOnly') return;

    await sendLogout(await readToken(driverId), hasPendingUploads);
    if (hasPendingUploads) {
      await saveTokenState(database, { ...state, phase: 'uploadOnly' });
    } else {
      await secureStorage.deleteItem(getTokenKey(driverId));
      await deleteTokenState(database, driverId);
    }
  }

  function updateEachToken(updateToken: (state: TokenState) => Promise<void>): Promise<void> {
    return mutex.runExclusive(async () => {
      for (const state of await listTokenStates(database)) await updateToken(state);
    });
  }

  return {
    read: readToken,
    renewIfDue: () => updateEachToken(renewToken),
    releaseSignedOut: () => updateEachToken(releaseToken),
    replace: (driverId, token) =>
      mutex.runExclusive(async () => {
        const oldToken = await readToken(driverId);
        await storeToken(driverId, token);
        if (oldToken) sendLogout(oldToken, false).catch(reportError);
      }),
  };
}
