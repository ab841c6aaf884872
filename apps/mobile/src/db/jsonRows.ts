import type { SqlSession, SqlValue } from './database';

/** Runs `sql`, which must select a column named `json`, and parses that column of each row. */
export async function listJsonRows<Value>(
  session: SqlSession,
  sql: string,
  parameters: SqlValue[],
): Promise<Value[]> {
  const rows = await session.getAll<{ json: string }>(sql, parameters);
  return rows.map(({ json }) => JSON.parse(json) as Value);
}
