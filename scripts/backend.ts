import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { concurrently, type ConcurrentlyCommandInput } from 'concurrently';
import S3rver from 's3rver';

import { PORT_OFFSETS } from '../apps/mobile/dev/ports';

export const ROOT_DIRECTORY = path.join(__dirname, '..');
export const DATABASE_URL = process.env.DATABASE_URL ?? 'postgresql:///mileward';
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON = '.venv/bin/python';

interface Options {
  host: string;
  basePort: number;
  databaseUrl: string;
  /** Deletes the database and the stored objects first. */
  shouldReset: boolean;
  /** Restarts the API when its source changes. */
  shouldReload: boolean;
  /** The process that serves the app. */
  appCommand: Exclude<ConcurrentlyCommandInput, string>;
}

async function runPython(args: string[], env: NodeJS.ProcessEnv): Promise<void> {
  const child = spawn(PYTHON, args, { cwd: SERVER_DIRECTORY, env, stdio: 'inherit' });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) process.exit(1);
}

/** Prepares the database, then runs the local services and `appCommand` until one of them ends. */
export async function runWithBackend({
  host,
  basePort,
  databaseUrl,
  shouldReset,
  shouldReload,
  appCommand,
}: Options): Promise<never> {
  if (!existsSync(path.join(SERVER_DIRECTORY, PYTHON))) {
    console.error(
      'Install the server first: python3 -m venv server/.venv && server/.venv/bin/pip install -r server/requirements.lock',
    );
    process.exit(1);
  }

  const env: NodeJS.ProcessEnv = {
    ...process.env,
    DATABASE_URL: databaseUrl,
    MILEWARD_HOST: host,
    PYTHONUNBUFFERED: '1',
  };
  for (const [service, offset] of Object.entries(PORT_OFFSETS)) {
    env[`MILEWARD_${service.toUpperCase()}_PORT`] = String(basePort + offset);
  }
  const dataDirectory = path.join(
    ROOT_DIRECTORY,
    '.cache',
    'data',
    path.basename(new URL(databaseUrl).pathname),
  );
  env.MILEWARD_DATA_DIRECTORY = dataDirectory;
  if (shouldReset) rmSync(dataDirectory, { recursive: true, force: true });
  mkdirSync(dataDirectory, { recursive: true });

  await runPython(
    ['-m', 'dev', 'migrate-database', shouldReset ? '--recreate' : '--no-recreate'],
    env,
  );
  await new S3rver({
    address: host,
    port: basePort + PORT_OFFSETS.s3,
    directory: path.join(dataDirectory, 's3'),
    configureBuckets: [{ name: 'mileward', configs: [] }],
    vhostBuckets: false,
    silent: true,
  }).run();
  await runPython(['-m', 'dev', 'seed-database'], env);

  const uvicorn = `${PYTHON} -m uvicorn --log-level warning --timeout-graceful-shutdown 2`;
  const celery = `${PYTHON} -m celery --quiet --app dev.worker`;
  const serverCommands = Object.entries({
    api: `${uvicorn} dev.main:app --host ${host} --port $MILEWARD_API_PORT ${shouldReload ? '--reload' : ''}`,
    inbox: `${uvicorn} dev.inbox:app --port $MILEWARD_INBOX_PORT`,
    worker: `${celery} worker --pool solo --beat --schedule "$MILEWARD_DATA_DIRECTORY/schedule"`,
  }).map(([name, command]) => ({ name, command, cwd: SERVER_DIRECTORY, env }));

  const { result } = concurrently([...serverCommands, appCommand], {
    killOthersOn: ['failure', 'success'],
  });
  process.exit(
    await result.then(
      () => 0,
      () => 1,
    ),
  );
}
