// Exports the iOS and Android bundles, and checks their content and size.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const MAX_BYTECODE_BYTES = 6_000_000;
const APP_DIRECTORY = path.join(__dirname, '../apps/mobile');
const OUTPUT_DIRECTORY = path.join(APP_DIRECTORY, 'dist');

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8'));
}

execFileSync('expo', ['export', '--source-maps'], {
  cwd: APP_DIRECTORY,
  stdio: ['ignore', 'ignore', 'inherit'],
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    MILEWARD_API_URL: 'https://api.example.com',
  },
});

const { fileMetadata } = readOutputJson<{
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}>('metadata.json');
for (const platform of ['ios', 'android'] as const) {
  const { bundle } = fileMetadata[platform];
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundle}.map`);
  const devSources = sources.filter((source) =>
    /\/apps\/mobile\/dev\/|\/src\/test-utils\/|\/react-native-web\//.test(source),
  );
  const sizeBytes = statSync(path.join(OUTPUT_DIRECTORY, bundle)).size;

  console.log(
    `${platform}: ${sources.length} modules, ${(sizeBytes / 1e6).toFixed(2)} MB of bytecode`,
  );
  assert(
    sources.some((source) => source.endsWith('/apps/mobile/index.ts')),
    `The ${platform} bundle lacks the production entry`,
  );
  assert.deepEqual(devSources, [], `The ${platform} bundle contains ${devSources.join(', ')}`);
  assert(
    sizeBytes <= MAX_BYTECODE_BYTES,
    `The ${platform} bundle exceeds ${MAX_BYTECODE_BYTES} bytes`,
  );
}
