import { readBody, type ApiSchemas } from '../../api/client';
import { hasAcceptance, insertAcceptance } from '../../db/repositories/disclaimerAcceptances';
import { storedDrivePermissionsRequested } from '../../db/repositories/routeRisk';
import { DEVICE_OWNER_ID } from '../../db/repositories/storedValues';
import type { Drive } from '../../domain/hazards/drive';
import { canTrackLocation } from '../../domain/location';
import type { Core } from '../core';
import type { Preview } from './preview';

/** The reason why Driving Mode cannot start. */
export type DriveBlocker =
  | 'previewEnded'
  | 'disclaimer'
  | 'permissionsNotRequested'
  | 'denied'
  | 'approximate'
  | 'servicesOff';

export interface DriveGate {
  findBlocker(disclaimerVersion: string): Promise<DriveBlocker | null>;
  /** Whether `drive` belongs to the signed-in driver, who has accepted its disclaimer version. */
  canResumeDrive(drive: Drive): Promise<boolean>;
  /** `version` is the one that the driver was shown. */
  acceptDisclaimer(version: string): Promise<void>;
  /** Shows the system prompts for location and notifications. */
  requestPermissions(): Promise<void>;
}

export function createDriveGate(
  { locationFeed, outbox, services, session }: Core,
  preview: Preview,
): DriveGate {
  const { clock, database, generateId, notifications } = services;
  const acceptanceQueue = outbox.createQueue<ApiSchemas['DisclaimerAcceptanceRecord']>({
    kind: 'disclaimerAcceptance',
    label: 'Disclaimer agreement',
    batchSize: 50,
    upload: async (api, records) =>
      (await readBody(api.POST('/disclaimer-acceptances', { body: { records } }))).results,
  });

  return {
    async findBlocker(disclaimerVersion) {
      if (preview.store.getState().isWithdrawn) return 'previewEnded';
      if (!(await hasAcceptance(database, session.requireDriver().id, disclaimerVersion))) {
        return 'disclaimer';
      }

      const access = await locationFeed.refresh();
      if (access === 'undetermined') return 'permissionsNotRequested';
      if (!canTrackLocation(access)) return access;

      // The optional permissions are requested once. Driving Mode then shows what is missing.
      const hasAllPermissions = access === 'background' && (await notifications.hasPermission());
      const wereRequested = await storedDrivePermissionsRequested.read(database, DEVICE_OWNER_ID);
      return hasAllPermissions || wereRequested ? null : 'permissionsNotRequested';
    },

    async canResumeDrive({ driverId, disclaimerVersion }) {
      if (driverId !== session.getDriver()?.id) return false;
      return hasAcceptance(database, driverId, disclaimerVersion);
    },

    async acceptDisclaimer(version) {
      const driverId = session.requireDriver().id;
      const nowMs = clock.getNowMs();
      const payload = { id: generateId(), version, acceptedAt: new Date(nowMs).toISOString() };
      await database.runTransaction(async (transaction) => {
        if (await hasAcceptance(transaction, driverId, version)) return;
        await insertAcceptance(transaction, driverId, version, nowMs);
        await acceptanceQueue.enqueue(transaction, {
          id: payload.id,
          owner: { driverId },
          payload,
        });
      });
    },

    async requestPermissions() {
      if (!canTrackLocation(await locationFeed.requestAccess('background'))) return;
      await notifications.requestPermission();
      await storedDrivePermissionsRequested.write(database, DEVICE_OWNER_ID, true);
    },
  };
}
