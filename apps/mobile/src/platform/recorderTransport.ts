export type RecorderTransport = object;
