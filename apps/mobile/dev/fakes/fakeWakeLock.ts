import type { WakeLock } from '../../src/platform/wakeLock';

export interface FakeWakeLock extends WakeLock {
  isHeld(): boolean;
}

export function createFakeWakeLock(): FakeWakeLock {
  const tags = new Set<string>();
  return {
    isHeld: () => tags.size > 0,
    acquire: async (tag) => void tags.add(tag),
    release: async (tag) => void tags.delete(tag),
  };
}
