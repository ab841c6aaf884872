export interface SocketListeners {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also called when the connection cannot be opened. */
  onClose(code: number): void;
}

export interface Socket {
  send(text: string): void;
  /** No listener is called afterwards. */
  close(): void;
}

export interface SocketFactory {
  /** Calls no listener before it returns. */
  open(url: string, listeners: SocketListeners): Socket;
}
