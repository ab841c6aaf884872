/** Keeps the screen on while at least one `tag` is held. */
export interface WakeLock {
  acquire(tag: string): Promise<void>;
  release(tag: string): Promise<void>;
}
