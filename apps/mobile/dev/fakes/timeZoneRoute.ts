import type { Waypoint } from './fakeVehicle';

/** Champaign to Indianapolis. Eastern time starts at the Indiana line, after about 38 miles. */
export const TIME_ZONE_ROUTE: Waypoint[] = [
  [-88.24, 40.13],
  [-87.53, 40.12],
  [-86.9, 40.08],
  [-86.16, 39.77],
];
