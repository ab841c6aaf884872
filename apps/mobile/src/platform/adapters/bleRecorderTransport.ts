import type { RecorderTransport } from '../recorderTransport';

export function createBleRecorderTransport(): RecorderTransport {
  return {};
}
