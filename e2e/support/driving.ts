import type { Page } from '@playwright/test';

/** A point of the demo route inside the radius of a high-severity hazard. */
export const HIGH_SEVERITY_ALERT_DISTANCE_M = 9920;

/** Reports highway speed at a fixed point of the route, until the returned handle is called. */
export function pinMovingVehicle(page: Page, routeDistanceM: number) {
  return page.evaluateHandle((pinnedM) => {
    const { store } = window.mileward.fakes.vehicle;
    store.setState({ speedMph: 62, routeDistanceM: pinnedM });
    return store.subscribe((state) => {
      if (state.routeDistanceM !== pinnedM) store.setState({ routeDistanceM: pinnedM });
    });
  }, routeDistanceM);
}
