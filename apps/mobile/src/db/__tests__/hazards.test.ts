import { getCellAt } from '../../domain/hazards/grid';
import { createMemoryConnection } from '../../test-utils/sqliteConnection';
import { createDatabase } from '../database';
import { evictCells, listCellVersions, saveCell } from '../repositories/hazards';

it('evicts the least recently checked cells beyond the size bound, except those in use', async () => {
  const database = createDatabase(async () => createMemoryConnection());
  const cells = [30, 31, 32, 33].map((lat) => getCellAt({ lat, lon: -98 }));
  for (const [checkedAtMs, { key }] of cells.entries()) {
    await saveCell(database, { key, etag: null, checkedAtMs }, []);
  }
  const twoCellsBytes = 9000;

  await evictCells(database, twoCellsBytes, cells.slice(0, 1));

  const keys = (await listCellVersions(database, cells)).map(({ key }) => key);
  expect(keys).toEqual(['30,-98', '32,-98', '33,-98']);
});
