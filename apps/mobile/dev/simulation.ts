import type { Fakes } from './fakes';

const TIMER_RESOLUTION_MS = 50;
const VEHICLE_TICK_MS = 1000;

/** Runs the fake clock's timers and moves the fake vehicle in real time. */
export function startSimulation({ clock, vehicle }: Fakes): void {
  setInterval(() => clock.advance(0), TIMER_RESOLUTION_MS);
  setInterval(() => vehicle.tick(VEHICLE_TICK_MS).catch(console.error), VEHICLE_TICK_MS);
}
