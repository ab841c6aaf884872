import { deleteDriverAlerts } from '../../db/repositories/alertLog';
import { deleteAcceptances } from '../../db/repositories/disclaimerAcceptances';
import type { Core, Feature } from '../core';
import { createDriveController, type DriveController } from './driveController';
import { createDriveGate, type DriveGate } from './driveGate';
import { createHazardCache, type HazardCache } from './hazardCache';
import { createPreview, type Preview } from './preview';

export interface RouteRiskFeature extends Feature {
  drive: DriveController;
  gate: DriveGate;
  hazardCache: HazardCache;
  preview: Preview;
}

export function createRouteRiskFeature(core: Core): RouteRiskFeature {
  const preview = createPreview(core);
  const hazardCache = createHazardCache(core, preview);
  const gate = createDriveGate(core, preview);
  const drive = createDriveController({ core, gate, hazardCache, preview });

  return {
    drive,
    gate,
    hazardCache,
    preview,

    async start() {
      await preview.restore();
      await drive.resume();
    },

    async deleteLocalData(driverId) {
      await drive.stop();
      await hazardCache.clear();
      await core.services.database.runTransaction(async (transaction) => {
        await deleteDriverAlerts(transaction, driverId);
        await deleteAcceptances(transaction, driverId);
      });
    },
  };
}
