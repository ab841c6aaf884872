export type SocketFactory = object;
