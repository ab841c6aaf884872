export type BluetoothAccess = 'ready' | 'off' | 'denied' | 'unsupported';

export interface ConnectOptions {
  recorderId: string;
  /** Cancels a pending attempt, or closes the connection. No callback runs after it. */
  signal: AbortSignal;
  onFrame(frame: Uint8Array): Promise<void>;
  onDisconnect(): void;
}

export interface RecorderConnection {
  /** The value of the VIN characteristic. */
  readVin(): Promise<Uint8Array>;
  /** The current telemetry frame. Rejects when the recorder does not answer. */
  readFrame(): Promise<Uint8Array>;
}

/** The Bluetooth LE link to a recorder that implements docs/recorder-protocol.md. */
export interface RecorderTransport {
  /** On iOS the first call of any method can show the system's Bluetooth prompt. */
  getAccess(): Promise<BluetoothAccess>;
  requestPermission(): Promise<void>;
  /** Stays pending until the recorder is in range, which needs no JavaScript timer. */
  connect(options: ConnectOptions): Promise<RecorderConnection>;
}
