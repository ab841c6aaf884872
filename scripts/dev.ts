import path from 'node:path';
import { parseArgs } from 'node:util';

import { PORT_OFFSETS } from '../apps/mobile/dev/ports';
import { DATABASE_URL, ROOT_DIRECTORY, runWithBackend } from './backend';

const { values: options } = parseArgs({
  options: {
    // This computer's address on the phone's network. It selects the entry point for a phone.
    'device-host': { type: 'string' },
    reset: { type: 'boolean', default: false },
  },
});
const deviceHost = options['device-host'];
const basePort = Number(process.env.MILEWARD_BASE_PORT ?? 8080);
const appPort = basePort + PORT_OFFSETS.app;

console.log(`App   http://${deviceHost ?? 'localhost'}:${appPort}  (driver@example.com, mileward-demo)
API   http://${deviceHost ?? 'localhost'}:${basePort + PORT_OFFSETS.api}/docs
Mail  http://localhost:${basePort + PORT_OFFSETS.inbox}/mail
`);

void runWithBackend({
  host: deviceHost ?? '127.0.0.1',
  basePort,
  databaseUrl: DATABASE_URL,
  shouldReset: options.reset,
  shouldReload: true,
  appCommand: {
    name: 'metro',
    command: `expo start --port ${appPort} ${deviceHost ? '--dev-client' : '--localhost'}`,
    cwd: path.join(ROOT_DIRECTORY, deviceHost ? 'apps/mobile/dev/device' : 'apps/mobile/dev'),
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      REACT_NATIVE_PACKAGER_HOSTNAME: deviceHost,
    },
  },
});
