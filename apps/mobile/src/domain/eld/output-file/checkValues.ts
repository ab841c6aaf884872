// The data check values of 49 CFR 395 subpart B, appendix A, 4.4.5.
import { formatHex } from '../report/federalCodes';

const CHARACTER_CODE_OFFSET = 48;

/** Table 3: a letter or digit counts as its ASCII code minus 48, and any other character as 0. */
function sumCharacters(text: string): number {
  const characters = text.replace(/[^0-9A-Za-z]+/g, '');
  let sum = 0;
  for (let index = 0; index < characters.length; index += 1) {
    sum += characters.charCodeAt(index) - CHARACTER_CODE_OFFSET;
  }
  return sum;
}

/** Rotates the low byte of `value` left by 3 bits. */
function rotateLowByte(value: number): number {
  const byte = value & 0xff;
  return ((byte << 3) | (byte >> 5)) & 0xff;
}

/**
 * `fields` are the event's type, code, date, time, miles, engine hours, latitude and longitude as
 * the file has them, the power unit number and the ELD username.
 */
export function calculateEventCheck(fields: readonly (string | number)[]): string {
  return formatHex(rotateLowByte(sumCharacters(fields.join(''))) ^ 0xc3, 2);
}

export function calculateLineCheck(line: string): string {
  return formatHex(rotateLowByte(sumCharacters(line)) ^ 0x96, 2);
}

export function calculateFileCheck(lineChecks: readonly string[]): string {
  const sum = lineChecks.reduce((total, lineCheck) => total + parseInt(lineCheck, 16), 0);
  return formatHex(((rotateLowByte(sum >> 8) << 8) | rotateLowByte(sum)) ^ 0x969c, 4);
}
