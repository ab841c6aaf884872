// Runs a recorded drive through the app's fix filter, trigger and cooldown.
// Usage: npm run --silent replay:trace -- TRACE.csv HAZARDS.csv
import { readFileSync } from 'node:fs';

import { parse } from 'csv-parse/sync';
import * as v from 'valibot';

import { createDetectionState, detectAlerts } from '../src/domain/hazards/alertDetection';
import type { Hazard } from '../src/domain/hazards/hazard';
import { createHazardIndex } from '../src/domain/hazards/hazardIndex';
import type { LocationFix } from '../src/domain/location';

const numberSchema = v.pipe(v.string(), v.nonEmpty(), v.transform(Number), v.finite());
const optionalNumberSchema = v.optional(
  v.union([
    v.pipe(
      v.literal(''),
      v.transform(() => null),
    ),
    numberSchema,
  ]),
  '',
);

const fixRowSchema = v.object({
  time_s: numberSchema,
  lat: numberSchema,
  lon: numberSchema,
  speed_mps: optionalNumberSchema,
  course_deg: optionalNumberSchema,
  accuracy_m: optionalNumberSchema,
});

const hazardRowSchema = v.object({
  id: v.pipe(v.string(), v.nonEmpty()),
  lat: numberSchema,
  lon: numberSchema,
  radius_m: numberSchema,
});

function readRows<Row>(filePath: string, rowSchema: v.GenericSchema<unknown, Row>): Row[] {
  const records = parse<Record<string, string>>(readFileSync(filePath), {
    bom: true,
    columns: true,
    skip_empty_lines: true,
    trim: true,
  });
  return records.map((record, index) => {
    const result = v.safeParse(rowSchema, record);
    if (result.success) return result.output;
    const column = v.getDotPath(result.issues[0]) ?? '';
    const problem = column in record ? `has the invalid value "${record[column]}"` : 'is missing';
    throw new Error(`${filePath}, row ${index + 1}: column ${column} ${problem}`);
  });
}

function toLocationFix(row: v.InferOutput<typeof fixRowSchema>): LocationFix {
  return {
    lat: row.lat,
    lon: row.lon,
    timestampMs: Math.round(row.time_s * 1000),
    speedMps: row.speed_mps,
    courseDeg: row.course_deg,
    accuracyM: row.accuracy_m,
  };
}

function toHazard({ radius_m, ...row }: v.InferOutput<typeof hazardRowSchema>): Hazard {
  return {
    ...row,
    radiusM: radius_m,
    active: true,
    type: 'general',
    severity: 'low',
    crashCount: 0,
    roadName: null,
    firstYear: null,
    lastYear: null,
  };
}

function replayTrace([tracePath, hazardsPath]: string[]): void {
  if (!tracePath || !hazardsPath) throw new Error('Expected 2 arguments: TRACE.csv HAZARDS.csv');
  const index = createHazardIndex(readRows(hazardsPath, hazardRowSchema).map(toHazard));
  let state = createDetectionState();

  for (const row of readRows(tracePath, fixRowSchema)) {
    const fix = toLocationFix(row);
    const detection = detectAlerts(state, fix, index, fix.timestampMs);
    if (!detection) continue;
    state = detection.state;
    for (const hazard of detection.alertedHazards) {
      console.log(JSON.stringify({ hazardId: hazard.id, elapsedSec: row.time_s }));
    }
  }
}

try {
  replayTrace(process.argv.slice(2));
} catch (error) {
  console.error(String(error));
  process.exitCode = 1;
}
