import { createStore, type StoreApi } from 'zustand/vanilla';

import { readBody, type ApiClient, type ApiSchemas } from '../../api/client';
import { ApiError, hasStatus, NetworkError } from '../../api/errors';
import { getRoadsideRange } from '../../domain/eld/report/dateRanges';
import { isTransferExpired } from '../../domain/eld/transferExpiry';
import { getIsoDate } from '../../domain/timeZone';
import type { TransferRequest } from '../../validation/transfer';
import type { Core } from '../core';
import type { OutputFiles } from './outputFiles';

// A live update normally announces the outcome. Polling covers a WebSocket that is down.
const POLL_INTERVAL_MS = 3000;
// Longer than all of the server's delivery attempts, so only a stalled worker exceeds it.
const DELIVERY_TIMEOUT_MS = 90_000;

export type TransferStatus =
  | ApiSchemas['TransferResponse']['status']
  // The server may have the file, but its outcome is overdue or could not be read.
  | 'unconfirmed'
  // In these three, the server did not store the file.
  | 'noSignal'
  | 'notConfigured'
  | 'notSent';

interface TransferOutcome {
  status: TransferStatus;
  rejectionReason?: string | null;
  /** The cause of `notSent`. */
  error?: unknown;
}

export interface Transfer extends TransferRequest, TransferOutcome {
  id: string;
  startedAtMs: number;
}

export interface TransferSender {
  /** The signed-in driver's latest transfer. */
  store: StoreApi<{ transfer: Transfer | null }>;
  /** Sends today and the previous 7 days. Every outcome goes to `store`, so it never rejects. */
  send(request: TransferRequest): Promise<void>;
}

function isAwaitingOutcome({ status }: TransferOutcome): boolean {
  return status === 'sending' || status === 'unconfirmed';
}

function classifyFailure(error: unknown): TransferOutcome {
  if (error instanceof NetworkError) return { status: 'noSignal' };
  const isNotConfigured = error instanceof ApiError && error.code === 'transfer_not_configured';
  return isNotConfigured ? { status: 'notConfigured' } : { status: 'notSent', error };
}

async function uploadFile(
  api: ApiClient,
  body: ApiSchemas['TransferRequest'],
): Promise<TransferOutcome> {
  try {
    return await readBody(api.POST('/roadside/transfer', { body }));
  } catch (error) {
    // Only a 4xx proves that nothing was stored: any other response can be lost after the commit.
    if (error instanceof ApiError && error.status < 500) throw error;
    return { status: 'unconfirmed' };
  }
}

async function fetchOutcome(api: ApiClient, id: string): Promise<TransferOutcome> {
  try {
    const params = { path: { transfer_id: id } };
    return await readBody(api.GET('/roadside/transfer/{transfer_id}', { params }));
  } catch (error) {
    return { status: hasStatus(error, 404) ? 'failed' : 'unconfirmed' };
  }
}

export function createTransferSender(core: Core, outputFiles: OutputFiles): TransferSender {
  const { liveUpdates, logClock, session, reportError } = core;
  const { clock, generateId } = core.services;
  const store = createStore<{ transfer: Transfer | null }>(() => ({ transfer: null }));

  function waitForUpdate(): Promise<void> {
    return new Promise((resolve) => {
      const cancelTimer = clock.startTimer(stopWaiting, POLL_INTERVAL_MS);
      const unsubscribe = liveUpdates.subscribe('transfers', stopWaiting);
      function stopWaiting(): void {
        cancelTimer();
        unsubscribe();
        resolve();
      }
    });
  }

  /** Returns false, and changes nothing, after a newer transfer or a change of driver. */
  function publishOutcome(transfer: Transfer, outcome: TransferOutcome): boolean {
    const isLatest = store.getState().transfer?.id === transfer.id;
    if (isLatest) store.setState({ transfer: { ...transfer, ...outcome } });
    return isLatest;
  }

  async function runTransfer(transfer: Transfer): Promise<void> {
    const { id, method, routingCode, startedAtMs } = transfer;
    const driver = session.requireDriver();
    const api = session.getApiClient(driver.id);
    const range = getRoadsideRange(getIsoDate(startedAtMs, driver.timezone));
    const file = await outputFiles.buildSignedFile(range, routingCode);
    const body = { id, method, routingCode, fileName: file.name, fileContent: file.content };

    let outcome = await uploadFile(api, body);
    while (publishOutcome(transfer, outcome) && isAwaitingOutcome(outcome)) {
      if (isTransferExpired(transfer, logClock.getNowMs())) return;
      await waitForUpdate();
      outcome = await fetchOutcome(api, id);
      const isOverdue = logClock.getNowMs() - startedAtMs >= DELIVERY_TIMEOUT_MS;
      if (outcome.status === 'sending' && isOverdue) outcome = { status: 'unconfirmed' };
    }
  }

  session.onDriverChange(() => store.setState({ transfer: null }));

  return {
    store,
    async send(request) {
      const startedAtMs = logClock.getNowMs();
      const transfer: Transfer = { ...request, id: generateId(), startedAtMs, status: 'sending' };
      store.setState({ transfer });
      await runTransfer(transfer).catch((error: unknown) => {
        reportError(error);
        publishOutcome(transfer, classifyFailure(error));
      });
    },
  };
}
