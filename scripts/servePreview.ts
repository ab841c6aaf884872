// Serves an optimized export of the browser preview on a new database, for end-to-end tests.
import path from 'node:path';

import { PORT_OFFSETS } from '../apps/mobile/dev/ports';
import { DATABASE_URL, ROOT_DIRECTORY, runWithBackend } from './backend';

const basePort = Number(process.argv[2]);
const databaseUrl = new URL(DATABASE_URL);
databaseUrl.pathname += '_e2e';

void runWithBackend({
  host: '127.0.0.1',
  basePort,
  databaseUrl: databaseUrl.href,
  shouldReset: true,
  shouldReload: false,
  appCommand: {
    name: 'app',
    command: `expo export --platform web && sirv dist --quiet --host 127.0.0.1 --port ${basePort + PORT_OFFSETS.app}`,
    cwd: path.join(ROOT_DIRECTORY, 'apps/mobile/dev'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
});
