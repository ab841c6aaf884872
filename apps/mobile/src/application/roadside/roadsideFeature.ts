import { createStore, type StoreApi } from 'zustand/vanilla';

import { readBody } from '../../api/client';
import { storedEldRegistration } from '../../db/repositories/roadside';
import { DEVICE_OWNER_ID } from '../../db/repositories/storedValues';
import { hasHeldEntitlement } from '../../domain/driver';
import type { DayCertification } from '../../domain/eld/certification';
import type { EldRegistration } from '../../domain/eld/report/logReport';
import type { Core, Feature } from '../core';
import type { DutyLogFeature } from '../duty-log/dutyLogFeature';
import { createOutputFiles, type OutputFiles } from './outputFiles';
import { createRoadsideLock, type RoadsideLock } from './roadsideLock';
import { createTransferSender, type TransferSender } from './transferSender';

interface RoadsideState {
  /** Null when the provider is not registered, and before the server has first responded. */
  registration: EldRegistration | null;
  /** True from a sign-in until the driver answers the prompt about uncertified days. */
  isReminderDue: boolean;
}

export interface RoadsideFeature extends Feature, Pick<OutputFiles, 'shareCopy'> {
  store: StoreApi<RoadsideState>;
  screenLock: RoadsideLock;
  transfers: TransferSender;
  /** Certifies the records in `day`, so one that arrives during signing needs recertification. */
  certifyDay(day: DayCertification, signature: string): Promise<void>;
  dismissReminder(): void;
}

export function createRoadsideFeature(core: Core, dutyLog: DutyLogFeature): RoadsideFeature {
  const { entitlements, liveUpdates, services, session, reportError } = core;
  const { database } = services;
  const store = createStore<RoadsideState>(() => ({ registration: null, isReminderDue: false }));
  const screenLock = createRoadsideLock(services);
  const outputFiles = createOutputFiles(core, dutyLog);

  async function refreshRegistration(): Promise<void> {
    const driver = session.getDriver();
    if (!driver || !hasHeldEntitlement(driver, 'eld')) return;
    const { registrationId, eldIdentifier } = await readBody(
      session.getApiClient(driver.id).GET('/roadside/configuration'),
    );
    const registration = registrationId && eldIdentifier ? { registrationId, eldIdentifier } : null;
    store.setState({ registration });
    await storedEldRegistration.write(database, DEVICE_OWNER_ID, registration);
  }

  const startRefresh = (): void => void refreshRegistration().catch(reportError);
  liveUpdates.subscribe('transfers', startRefresh);
  entitlements.subscribe(startRefresh);
  session.onSignIn(async () => store.setState({ isReminderDue: true }));

  return {
    store,
    screenLock,
    transfers: createTransferSender(core, outputFiles),
    shareCopy: outputFiles.shareCopy,
    dismissReminder: () => store.setState({ isReminderDue: false }),

    async start() {
      await screenLock.restore();
      store.setState({ registration: await storedEldRegistration.read(database, DEVICE_OWNER_ID) });
    },

    async certifyDay({ date, recordIds }, signature) {
      await dutyLog.append(session.requireDriver(), [
        { type: 'certification', origin: 'driver', date, recordIds, signature },
      ]);
    },
  };
}
