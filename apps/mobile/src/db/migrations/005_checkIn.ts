export const CHECK_IN_MIGRATION = `SELECT 1;`;
