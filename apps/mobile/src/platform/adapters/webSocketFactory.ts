import type { SocketFactory } from '../socket';

export const webSocketFactory: SocketFactory = {
  open(url, listeners) {
    const webSocket = new WebSocket(url);
    webSocket.onopen = () => listeners.onOpen();
    webSocket.onmessage = ({ data }) => listeners.onMessage(String(data));
    // React Native follows every error event with a close event.
    webSocket.onclose = ({ code }) => listeners.onClose(code);
    return {
      send: (text) => webSocket.send(text),
      close() {
        webSocket.onopen = null;
        webSocket.onmessage = null;
        webSocket.onclose = null;
        webSocket.close();
      },
    };
  },
};
