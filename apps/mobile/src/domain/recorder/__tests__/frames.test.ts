import { decodeTelemetryFrame, decodeVin } from '../frames';

// The example of docs/recorder-protocol.md.
const EXAMPLE_FRAME = '01 03 7a0a 84408727 502cfa01 1043416b 0700';

function decodeHex(hex: string) {
  return decodeTelemetryFrame(Buffer.from(hex.replaceAll(' ', ''), 'hex'));
}

it('decodes the example frame', () => {
  expect(decodeHex(EXAMPLE_FRAME)).toEqual({
    reading: {
      speedMph: 60,
      isEngineOn: true,
      odometerMi: expect.closeTo(412_078, 1),
      engineHours: 9214.6,
      engineStartCount: 7,
    },
    recorderTimeMs: Date.parse('2027-01-08T20:12:00Z'),
  });
});

it('ignores trailing bytes', () => {
  expect(decodeHex(`${EXAMPLE_FRAME} ffff`)).toEqual(decodeHex(EXAMPLE_FRAME));
});

it('has no reading without the engine data flag', () => {
  expect(decodeHex(EXAMPLE_FRAME.replace('01 03', '01 02'))?.reading).toBeNull();
});

it.each([
  ['an empty frame', ''],
  ['a truncated frame', EXAMPLE_FRAME.slice(0, -2)],
  ['another version', EXAMPLE_FRAME.replace('01', '02')],
])('rejects %s', (_description, hex) => {
  expect(decodeHex(hex)).toBeNull();
});

it.each([
  ['1M8GDM9AXKP042788', '1M8GDM9AXKP042788'],
  ['', null],
  ['1M8GDM9AXKP04278,', null],
])('decodes the VIN value "%s" as %s', (value, expectedVin) => {
  expect(decodeVin(Buffer.from(value))).toBe(expectedVin);
});
