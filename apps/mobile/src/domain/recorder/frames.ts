import { millisecondsInSecond, secondsInHour } from 'date-fns/constants';

import { METERS_PER_MILE, MPS_PER_MPH } from '../units';
import type { EngineReading } from './vehicle';

// The layout is specified in docs/recorder-protocol.md.
export const PROTOCOL_VERSION = 1;
export const FRAME_LENGTH = 18;
export const FRAME_OFFSETS = {
  version: 0,
  flags: 1,
  speedCmPerSec: 2,
  odometerM: 4,
  engineTimeSec: 8,
  unixTimeSec: 12,
  engineStartCount: 16,
};
export const FRAME_FLAGS = { hasEngineData: 0b01, isEngineOn: 0b10 };

const VIN_PATTERN = /^[A-HJ-NPR-Z0-9]{17}$/;

interface Telemetry {
  /** Null while the recorder cannot read the engine computer. */
  reading: EngineReading | null;
  /** The recorder's own UTC clock, which no driver can set. Null until it is synchronized. */
  recorderTimeMs: number | null;
}

/** Returns null for a truncated frame or another protocol version. Ignores trailing bytes. */
export function decodeTelemetryFrame(frame: Uint8Array): Telemetry | null {
  if (frame.length < FRAME_LENGTH || frame[FRAME_OFFSETS.version] !== PROTOCOL_VERSION) return null;

  const view = new DataView(frame.buffer, frame.byteOffset, frame.length);
  const flags = view.getUint8(FRAME_OFFSETS.flags);
  const speedMps = view.getUint16(FRAME_OFFSETS.speedCmPerSec, true) / 100;
  const unixTimeSec = view.getUint32(FRAME_OFFSETS.unixTimeSec, true);
  const reading: EngineReading = {
    // One decimal, so that quantization does not lift exactly 5 mph over the motion threshold.
    speedMph: Math.round((speedMps / MPS_PER_MPH) * 10) / 10,
    isEngineOn: (flags & FRAME_FLAGS.isEngineOn) !== 0,
    odometerMi: view.getUint32(FRAME_OFFSETS.odometerM, true) / METERS_PER_MILE,
    engineHours: view.getUint32(FRAME_OFFSETS.engineTimeSec, true) / secondsInHour,
    engineStartCount: view.getUint16(FRAME_OFFSETS.engineStartCount, true),
  };
  return {
    reading: flags & FRAME_FLAGS.hasEngineData ? reading : null,
    recorderTimeMs: unixTimeSec === 0 ? null : unixTimeSec * millisecondsInSecond,
  };
}

/** Returns null unless `value` holds 17 VIN characters. */
export function decodeVin(value: Uint8Array): string | null {
  const vin = String.fromCharCode(...value);
  return VIN_PATTERN.test(vin) ? vin : null;
}
