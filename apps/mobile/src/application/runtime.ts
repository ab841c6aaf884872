import { createStore, type StoreApi } from 'zustand/vanilla';

import { createAccountFeature, type AccountFeature } from './account/accountFeature';
import { createCheckInFeature, type CheckInFeature } from './check-in/checkInFeature';
import { createCore, type Core, type Feature } from './core';
import { createDutyLogFeature, type DutyLogFeature } from './duty-log/dutyLogFeature';
import { createFeedbackFeature, type FeedbackFeature } from './feedback/feedbackFeature';
import { createHoursFeature, type HoursFeature } from './hours/hoursFeature';
import {
  createInspectionsFeature,
  type InspectionsFeature,
} from './inspections/inspectionsFeature';
import { createRecorderFeature, type RecorderFeature } from './recorder/recorderFeature';
import { createRoadsideFeature, type RoadsideFeature } from './roadside/roadsideFeature';
import { createRouteRiskFeature, type RouteRiskFeature } from './route-risk/routeRiskFeature';
import type { Services } from './services';
import { startSyncTriggers } from './syncTriggers';

export interface AppRuntime extends Core {
  account: AccountFeature;
  checkIn: CheckInFeature;
  dutyLog: DutyLogFeature;
  feedback: FeedbackFeature;
  hours: HoursFeature;
  inspections: InspectionsFeature;
  recorder: RecorderFeature;
  roadside: RoadsideFeature;
  routeRisk: RouteRiskFeature;
  startupStore: StoreApi<{ status: 'starting' | 'ready' | 'failed' }>;
  /** Resolves once the stored state is restored. After a failure, the next call tries again. */
  start(): Promise<void>;
}

/**
 * Builds the whole application. It needs no React tree, because the system can launch the app
 * headless to deliver a location update. Call it once, at module scope of the entry point.
 */
export function createAppRuntime(services: Services): AppRuntime {
  const core = createCore(services);
  const routeRisk = createRouteRiskFeature(core);
  const feedback = createFeedbackFeature(core);
  const dutyLog = createDutyLogFeature(core);
  const recorder = createRecorderFeature(core, dutyLog);
  const hours = createHoursFeature(core, dutyLog);
  const roadside = createRoadsideFeature(core, dutyLog);
  const inspections = createInspectionsFeature(core);
  const checkIn = createCheckInFeature(core);
  const tools: Feature[] = [routeRisk, dutyLog, recorder, hours, roadside, inspections, checkIn];
  const account = createAccountFeature(core, tools);

  const startupStore: AppRuntime['startupStore'] = createStore(() => ({ status: 'starting' }));
  let startup: Promise<void> | undefined;

  async function restoreState(): Promise<void> {
    await core.session.restore();
    await core.preferences.load();
    // One tool's failure must not keep the others from recording or alerting.
    for (const feature of [...tools, account]) await feature.start?.().catch(core.reportError);

    const refreshLocation = (): Promise<unknown> =>
      core.locationFeed.refresh().catch(core.reportError);
    await refreshLocation();
    services.appLifecycle.onForeground(() => void refreshLocation());
    startSyncTriggers(core);
    startupStore.setState({ status: 'ready' });
  }

  function startRuntime(): Promise<void> {
    startup ??= restoreState().catch((error: unknown) => {
      startup = undefined;
      startupStore.setState({ status: 'failed' });
      throw error;
    });
    return startup;
  }

  services.location.setFixHandler(async (fixes) => {
    await startRuntime();
    await core.locationFeed.deliverFixes(fixes);
  });
  startRuntime().catch(core.reportError);

  return {
    ...core,
    account,
    checkIn,
    dutyLog,
    feedback,
    hours,
    inspections,
    recorder,
    roadside,
    routeRisk,
    startupStore,
    start: startRuntime,
  };
}
