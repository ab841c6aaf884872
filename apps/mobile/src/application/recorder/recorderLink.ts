import { decodeTelemetryFrame, decodeVin } from '../../domain/recorder/frames';
import type { EngineReading } from '../../domain/recorder/vehicle';
import type { BluetoothAccess, RecorderConnection } from '../../platform/recorderTransport';
import { createRestartableTimer } from '../../platform/timer';
import { getRetryDelayMs } from '../../sync/backoff';
import type { Services } from '../services';

const CONNECT_TIMEOUT_MS = 15_000;
// Appendix A 4.6.1.2: engine values must be available within 5 seconds.
const FRAME_TIMEOUT_MS = 5000;
const MAX_RECONNECT_DELAY_MS = 15_000;

export type DisconnectCause =
  Exclude<BluetoothAccess, 'ready'> | 'unreachable' | 'noEngineData' | 'incompatible';

export interface LinkState {
  /** `connecting` lasts from `openRecorderLink` to the first frame or failure; retries are `disconnected`. */
  connection: 'idle' | 'connecting' | 'connected' | 'disconnected';
  disconnectCause: DisconnectCause | null;
  /** Null unless `connection` is `connected`. */
  reading: EngineReading | null;
  /** The VIN that the engine computer reports, if it has one. */
  engineVin: string | null;
  /** The phone's clock minus the recorder's, at the latest frame. Null when that is unknown. */
  clockOffsetMs: number | null;
}

export const IDLE_LINK_STATE: LinkState = {
  connection: 'idle',
  disconnectCause: null,
  reading: null,
  engineVin: null,
  clockOffsetMs: null,
};

/** Keeps one recorder connected, and decodes its frames. */
export interface RecorderLink {
  getState(): LinkState;
  /** Replaces a pending or failed attempt with a new one. Does nothing unless disconnected. */
  reconnect(): void;
  close(): void;
}

/** `onUpdate` runs for each frame and each failure. It must not reject. */
export function openRecorderLink(
  { clock, recorderTransport }: Services,
  recorderId: string,
  onUpdate: (state: LinkState) => Promise<void>,
): RecorderLink {
  let state: LinkState = { ...IDLE_LINK_STATE, connection: 'connecting' };
  let controller = new AbortController();
  let failureCount = 0;
  // The connect timeout, the frame timeout or the retry delay: one applies at a time.
  const timer = createRestartableTimer(clock);

  function closeConnection(): void {
    timer.cancel();
    controller.abort();
  }

  function reportDisconnect(disconnectCause: DisconnectCause): Promise<void> {
    state = {
      ...state,
      connection: 'disconnected',
      disconnectCause,
      reading: null,
      clockOffsetMs: null,
    };
    return onUpdate(state);
  }

  function reportFrame(frame: Uint8Array): Promise<void> {
    const telemetry = decodeTelemetryFrame(frame);
    if (!telemetry?.reading) return reportDisconnect(telemetry ? 'noEngineData' : 'incompatible');
    failureCount = 0;
    const { reading, recorderTimeMs } = telemetry;
    const clockOffsetMs = recorderTimeMs === null ? null : clock.getNowMs() - recorderTimeMs;
    state = { ...state, connection: 'connected', disconnectCause: null, reading, clockOffsetMs };
    return onUpdate(state);
  }

  function restartAttempt(): void {
    closeConnection();
    controller = new AbortController();
    void runAttempt(controller.signal);
  }

  async function runAttempt(signal: AbortSignal): Promise<void> {
    let connection: RecorderConnection | undefined;

    function failAttempt(cause: DisconnectCause = 'unreachable'): void {
      if (signal.aborted) return;
      closeConnection();
      // The first retry uses no timer, which Android would suspend in the background.
      if (state.connection === 'connected') restartAttempt();
      else timer.restart(restartAttempt, getRetryDelayMs(failureCount, MAX_RECONNECT_DELAY_MS));
      failureCount += 1;
      void reportDisconnect(cause);
    }

    // A frame timeout can also mean that the app was suspended, so only a failed read disconnects.
    function pollFrame(): void {
      connection?.readFrame().then(receiveFrame, () => failAttempt());
    }

    async function receiveFrame(frame: Uint8Array): Promise<void> {
      if (signal.aborted || !connection) return;
      timer.restart(pollFrame, FRAME_TIMEOUT_MS);
      await reportFrame(frame);
    }

    try {
      const access = await recorderTransport.getAccess();
      if (signal.aborted) return;
      if (access !== 'ready') return failAttempt(access);
      if (state.connection === 'disconnected') void reportDisconnect('unreachable');

      const newConnection = await recorderTransport.connect({
        recorderId,
        signal,
        onFrame: receiveFrame,
        onDisconnect: failAttempt,
      });
      const engineVin = decodeVin(await newConnection.readVin());
      state = { ...state, engineVin };
      connection = newConnection;
      pollFrame();
    } catch {
      // Radio errors are routine at the edge of range. The driver sees the disconnect.
      failAttempt();
    }
  }

  timer.restart(() => void reportDisconnect('unreachable'), CONNECT_TIMEOUT_MS);
  void runAttempt(controller.signal);

  return {
    getState: () => state,
    close: closeConnection,
    reconnect() {
      if (state.connection === 'disconnected') restartAttempt();
    },
  };
}
