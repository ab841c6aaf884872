import { webSocketFactory } from '../webSocketFactory';

function openSocket() {
  const webSocket = {
    send: jest.fn(),
    close: jest.fn(),
    onmessage: jest.fn(),
    onclose: jest.fn(),
  };
  Object.assign(globalThis, { WebSocket: jest.fn(() => webSocket) });
  const listeners = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
  return { webSocket, listeners, socket: webSocketFactory.open('wss://api.test/ws', listeners) };
}

it('passes the text of a message to onMessage', () => {
  const { listeners, webSocket } = openSocket();

  webSocket.onmessage({ data: '{"type":"ready"}' });

  expect(listeners.onMessage).toHaveBeenCalledWith('{"type":"ready"}');
});

it('passes the close code to onClose', () => {
  const { listeners, webSocket } = openSocket();

  webSocket.onclose({ code: 4401 });

  expect(listeners.onClose).toHaveBeenCalledWith(4401);
});

it('detaches the listeners when it closes the WebSocket', () => {
  const { socket, webSocket } = openSocket();

  socket.close();

  expect(webSocket.close).toHaveBeenCalled();
  expect(webSocket).toMatchObject({ onopen: null, onmessage: null, onclose: null });
});
