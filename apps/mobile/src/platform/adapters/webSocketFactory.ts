import type { SocketFactory } from '../socket';

export function createWebSocketFactory(): SocketFactory {
  return {};
}
