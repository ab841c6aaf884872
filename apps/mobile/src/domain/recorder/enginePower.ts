import type { LoggedReading } from '../eld/events';
import type { EngineReading } from './vehicle';

type PowerAction = 'powerUp' | 'shutDown';

/** The power changes between two readings, with a cycle that only the start counter reveals. */
export function listPowerActions(
  previous: EngineReading | null,
  current: EngineReading,
): PowerAction[] {
  if (!previous) return current.isEngineOn ? ['powerUp'] : [];
  if (previous.isEngineOn !== current.isEngineOn) {
    return [current.isEngineOn ? 'powerUp' : 'shutDown'];
  }
  if (previous.engineStartCount === current.engineStartCount) return [];
  return current.isEngineOn ? ['shutDown', 'powerUp'] : ['powerUp', 'shutDown'];
}

function roundToTenth(value: number): number {
  return Math.round(value * 10) / 10;
}

/** Whole miles and tenths of an hour, as Appendix A 4.3.1.3 and 4.3.1.4 record them. */
export function getLoggedReading(current: EngineReading, atPowerUp: EngineReading): LoggedReading {
  return {
    odometer: Math.floor(current.odometerMi),
    engineHours: roundToTenth(current.engineHours),
    milesSincePowerUp: Math.floor(Math.max(current.odometerMi - atPowerUp.odometerMi, 0)),
    engineHoursSincePowerUp: roundToTenth(Math.max(current.engineHours - atPowerUp.engineHours, 0)),
  };
}
