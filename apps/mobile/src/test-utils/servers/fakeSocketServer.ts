import type { SocketFactory, SocketListeners } from '../../platform/socket';
import type { LiveUpdate } from '../../sync/liveUpdates';

interface Connection {
  url: string;
  receivedTexts: string[];
  listeners: SocketListeners;
}

/** The server's end of `/ws`. It sends nothing until a test calls `sendMessage`. */
export interface FakeSocketServer extends SocketFactory {
  getConnections(): Connection[];
  sendMessage(message: object): void;
  sendUpdate(update: LiveUpdate): void;
  closeConnections(code: number): void;
}

export function createFakeSocketServer(): FakeSocketServer {
  const connections = new Set<Connection>();

  function sendMessage(message: object): void {
    connections.forEach(({ listeners }) => listeners.onMessage(JSON.stringify(message)));
  }

  return {
    getConnections: () => [...connections],
    sendMessage,
    sendUpdate: (update) => sendMessage({ type: 'update', update }),
    closeConnections: (code) => connections.forEach(({ listeners }) => listeners.onClose(code)),
    open(url, listeners) {
      const connection: Connection = { url, receivedTexts: [], listeners };
      connections.add(connection);
      queueMicrotask(() => {
        if (connections.has(connection)) listeners.onOpen();
      });
      return {
        send: (text) => connection.receivedTexts.push(text),
        close: () => connections.delete(connection),
      };
    },
  };
}
