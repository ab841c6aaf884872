import type { Socket, SocketFactory, SocketListeners } from '../../src/platform/socket';
import type { FakeEnvironment } from './environment';

const ABNORMAL_CLOSE_CODE = 1006;

/** Delegates to `transport` while the fake network is online. Offline closes; stalled is silent. */
export function createFakeSockets(
  { network }: FakeEnvironment,
  transport: SocketFactory,
): SocketFactory {
  function openSocket(url: string, listeners: SocketListeners): Socket {
    const isOnline = network.store.getState().mode === 'online';
    const socket = isOnline ? transport.open(url, listeners) : undefined;
    const unsubscribe = network.store.subscribe(applyNetworkMode);
    let isClosed = false;

    function applyNetworkMode(): void {
      const { mode } = network.store.getState();
      if (isClosed || mode === 'online') return;
      socket?.close();
      if (mode === 'offline') listeners.onClose(ABNORMAL_CLOSE_CODE);
    }

    queueMicrotask(applyNetworkMode);
    return {
      send: (text) => socket?.send(text),
      close() {
        isClosed = true;
        unsubscribe();
        socket?.close();
      },
    };
  }

  return { open: openSocket };
}
