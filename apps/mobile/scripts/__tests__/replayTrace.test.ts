import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

const HEADER = 'time_s,lat,lon,speed_mps,course_deg,accuracy_m';
const directory = mkdtempSync(path.join(tmpdir(), 'replay-'));

function replayTrace(traceLines: string[]) {
  const [tracePath, hazardsPath] = [
    path.join(directory, 'trace.csv'),
    path.join(directory, 'hazards.csv'),
  ];
  writeFileSync(tracePath, traceLines.join('\n'));
  writeFileSync(hazardsPath, 'id,lat,lon,radius_m,offset_m\nh12,35.5047,-97.5,500,0\n');
  return spawnSync('npm', ['run', '--silent', 'replay:trace', '--', tracePath, hazardsPath], {
    cwd: path.join(__dirname, '../../../..'),
    encoding: 'utf8',
  });
}

afterAll(() => rmSync(directory, { recursive: true }));

it('prints one JSON line for each alert', () => {
  const { stdout } = replayTrace([
    HEADER,
    '0,35.5,-97.5,,,',
    '1.5,35.5004,-97.5,,,',
    '3,35.5008,-97.5,,,',
  ]);

  expect(stdout).toBe('{"hazardId":"h12","elapsedSec":1.5}\n');
});

it('names the row and column of an invalid value', () => {
  const { stderr } = replayTrace([HEADER, '0,north,-97.5,,,']);

  expect(stderr).toContain('row 1: column lat has the invalid value "north"');
});
