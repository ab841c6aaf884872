export interface Haptics {
  playSuccess(): Promise<void>;
  playWarning(): Promise<void>;
}
