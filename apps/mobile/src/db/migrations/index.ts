import type { SqlConnection } from '../database';
import { CORE_MIGRATION } from './001_core';
import { ROUTE_RISK_MIGRATION } from './002_routeRisk';
import { DUTY_LOG_MIGRATION } from './003_dutyLog';
import { INSPECTIONS_MIGRATION } from './004_inspections';
import { CHECK_IN_MIGRATION } from './005_checkIn';

/** Append only: `user_version` is the number of scripts that a database has applied. */
export const MIGRATIONS = [
  CORE_MIGRATION,
  ROUTE_RISK_MIGRATION,
  DUTY_LOG_MIGRATION,
  INSPECTIONS_MIGRATION,
  CHECK_IN_MIGRATION,
];

export async function migrateDatabase(transaction: SqlConnection): Promise<void> {
  const [row] = await transaction.getAll<{ user_version: number }>('PRAGMA user_version');
  const version = row?.user_version ?? 0;
  if (version > MIGRATIONS.length) {
    throw new Error(`Database version ${version} is newer than the supported ${MIGRATIONS.length}`);
  }
  for (const script of MIGRATIONS.slice(version)) {
    await transaction.runScript(script);
  }
  await transaction.runScript(`PRAGMA user_version = ${MIGRATIONS.length}`);
}
