export interface SecureStorage {
  /** Rejects before the first unlock after a reboot. A rejection does not mean "absent". */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  deleteItem(key: string): Promise<void>;
}
