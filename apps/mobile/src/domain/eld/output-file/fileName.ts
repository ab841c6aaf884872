import type { Driver } from '../../driver';
import { formatDateTime, sanitizeText } from './fields';

/**
 * The 25-character name of appendix A, 4.8.2.2. `suffix` has up to 9 digits and capital letters;
 * by default it is the time of day, so that two files of one day differ.
 */
export function buildFileName(driver: Driver, nowMs: number, suffix?: string): string {
  const { lastName, licenseNumber } = driver.eldProfile;
  const letters = sanitizeText(lastName).replace(/[^A-Za-z]/g, '');
  const digits = licenseNumber.replace(/\D/g, '');
  const digitSum = [...digits].reduce((sum, digit) => sum + Number(digit), 0);
  const [date, time] = formatDateTime(nowMs, driver.timezone);
  return [
    letters.slice(0, 5).padEnd(5, '_'),
    digits.slice(-2).padStart(2, '0'),
    String(digitSum % 100).padStart(2, '0'),
    date,
    '-',
    (suffix ?? time).padStart(9, '0'),
  ].join('');
}
