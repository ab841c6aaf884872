import type { Clock } from '../platform/clock';
import type { Socket, SocketFactory } from '../platform/socket';
import { createRestartableTimer } from '../platform/timer';
import { getRetryDelayMs } from './backoff';

/** The authenticated socket to `/ws`. It reopens itself until `disconnect` is called. */
export interface LiveConnection {
  /** Opens the socket now, replacing an open one, which a network change may have broken. */
  connect(): void;
  disconnect(): void;
}

export interface LiveConnectionDependencies {
  apiUrl: string;
  clock: Clock;
  sockets: SocketFactory;
  getToken(): Promise<string | null>;
  reportError(error: unknown): void;
}

interface Listeners {
  onMessage(text: string): void;
  onTokenRefused(): void;
}

// The server sends a heartbeat every 30 s.
const IDLE_TIMEOUT_MS = 75_000;
const MAX_RECONNECT_DELAY_MS = 60_000;
const UNAUTHORIZED_CLOSE_CODE = 4401;

export function createLiveConnection(
  { apiUrl, clock, sockets, getToken, reportError }: LiveConnectionDependencies,
  listeners: Listeners,
): LiveConnection {
  const url = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws`;
  // The idle timeout or the reconnect delay: one applies at a time.
  const timer = createRestartableTimer(clock);
  let currentSocket: Socket | undefined;
  let failureCount = 0;

  function closeSocket(): void {
    timer.cancel();
    currentSocket?.close();
    currentSocket = undefined;
  }

  function scheduleReconnect(): void {
    closeSocket();
    timer.restart(openSocket, getRetryDelayMs(failureCount, MAX_RECONNECT_DELAY_MS));
    failureCount += 1;
  }

  async function sendToken(socket: Socket): Promise<void> {
    const token = await getToken();
    if (socket === currentSocket) socket.send(JSON.stringify({ token }));
  }

  function openSocket(): void {
    closeSocket();
    const socket: Socket = sockets.open(url, {
      onOpen: () => void sendToken(socket).catch(reportError),
      onMessage(text) {
        failureCount = 0;
        timer.restart(scheduleReconnect, IDLE_TIMEOUT_MS);
        listeners.onMessage(text);
      },
      onClose(code) {
        scheduleReconnect();
        if (code === UNAUTHORIZED_CLOSE_CODE) listeners.onTokenRefused();
      },
    });
    currentSocket = socket;
    timer.restart(scheduleReconnect, IDLE_TIMEOUT_MS);
  }

  return { connect: openSocket, disconnect: closeSocket };
}
