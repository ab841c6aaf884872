import { readBody } from '../../api/client';
import { isRequestError } from '../../api/errors';
import type { DateRange } from '../../domain/dateRange';
import { CERTIFIABLE_DAY_COUNT } from '../../domain/eld/certification';
import {
  calculateDigest,
  completeSignedFile,
  completeUnsignedFile,
  draftOutputFile,
  type OutputFile,
  type OutputFileDraft,
} from '../../domain/eld/output-file/outputFile';
import { IncompleteLogError } from '../../domain/eld/report/logReport';
import { addDaysToIsoDate, getInstantMs } from '../../domain/timeZone';
import type { Core } from '../core';
import type { DutyLogFeature } from '../duty-log/dutyLogFeature';

export interface SharedCopy {
  fileName: string;
  isSigned: boolean;
}

/** Makes the signed-in driver's output files. */
export interface OutputFiles {
  buildSignedFile(range: DateRange, comment: string): Promise<OutputFile>;
  /** Shares the driver's own copy, which is unsigned when the server does not sign it. */
  shareCopy(range: DateRange): Promise<SharedCopy>;
}

export function createOutputFiles(core: Core, dutyLog: DutyLogFeature): OutputFiles {
  const { entitlements, services, session } = core;

  /** A file made from part of the log would look complete. */
  async function requireCompleteLog(fromMs: number): Promise<void> {
    const isRestored = (): boolean => dutyLog.store.getState().history === 'restored';
    const hasDeletedDays = (): boolean => fromMs < (dutyLog.store.getState().retentionStartMs ?? 0);
    if (entitlements.get().includes('eld')) {
      if (!isRestored()) await dutyLog.download();
      if (hasDeletedDays()) await dutyLog.downloadDeletedDays();
    }
    if (!isRestored() || hasDeletedDays()) {
      throw new IncompleteLogError(`The log since fromMs ${fromMs} is not fully downloaded`);
    }
  }

  async function draftFile(range: DateRange): Promise<OutputFileDraft> {
    const driver = session.requireDriver();
    await requireCompleteLog(getInstantMs(range.from, driver.timezone));
    // A recertification's event code counts the earlier certifications of its day.
    const readFromDate = addDaysToIsoDate(range.from, -CERTIFIABLE_DAY_COUNT);
    const fromMs = getInstantMs(readFromDate, driver.timezone);
    const source = {
      driver,
      driverLog: await dutyLog.readLog(driver.id, fromMs),
      deviceLog: await dutyLog.readDeviceLog(driver.fleetId, fromMs),
      ...dutyLog.getPositionContext(),
    };
    return draftOutputFile(source, range);
  }

  async function signFile(draft: OutputFileDraft, comment: string): Promise<OutputFile> {
    const api = session.getApiClient(draft.source.driver.id);
    const authentication = await readBody(
      api.POST('/roadside/authentication-values', { body: { digest: calculateDigest(draft) } }),
    );
    return completeSignedFile(draft, authentication, comment);
  }

  return {
    buildSignedFile: async (range, comment) => signFile(await draftFile(range), comment),

    async shareCopy(range) {
      const draft = await draftFile(range);
      const signedFile = await signFile(draft, '').catch((error: unknown) => {
        if (isRequestError(error)) return null;
        throw error;
      });
      const { name, content } = signedFile ?? completeUnsignedFile(draft);
      const fileName = `${name}.csv`;
      await services.fileSharing.shareCsvFile({ name: fileName, content });
      return { fileName, isSigned: signedFile !== null };
    },
  };
}
