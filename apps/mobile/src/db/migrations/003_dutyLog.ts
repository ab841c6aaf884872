export const DUTY_LOG_MIGRATION = `SELECT 1;`;
