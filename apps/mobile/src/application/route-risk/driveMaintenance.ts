import type { Position } from '../../domain/location';
import type { Core } from '../core';
import { throttleTask } from '../throttle';
import type { HazardCache } from './hazardCache';

const MAINTENANCE_INTERVAL_MS = 30_000;
const ACCESS_CHECK_INTERVAL_MS = 10_000;

/** Returns a function that starts those periodic tasks of a drive whose interval has elapsed. */
export function createDriveMaintenance(
  { locationFeed, services, voiceQueue }: Core,
  hazardCache: HazardCache,
  saveDrive: () => Promise<void>,
): (position: Position | undefined) => Promise<void>[] {
  const { clock } = services;
  const saveProgress = throttleTask(clock, MAINTENANCE_INTERVAL_MS, saveDrive);
  const releaseAudio = throttleTask(clock, MAINTENANCE_INTERVAL_MS, voiceQueue.releaseIdleAudio);
  const refreshHazards = throttleTask(clock, MAINTENANCE_INTERVAL_MS, hazardCache.refreshAround);
  const checkAccess = throttleTask(clock, ACCESS_CHECK_INTERVAL_MS, locationFeed.checkAccess);

  return (position) => {
    const tasks = [saveProgress(), releaseAudio(), checkAccess()];
    if (position) tasks.push(refreshHazards(position));
    return tasks;
  };
}
