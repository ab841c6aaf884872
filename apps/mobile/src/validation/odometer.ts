import * as v from 'valibot';

import {
  convertToMiles,
  getOdometerText,
  type OdometerInput,
} from '../domain/inspections/odometer';
import type { Units } from '../domain/units';

const MILE_SUFFIX = /(mi|miles?)\.?$/i;
const KILOMETER_SUFFIX = /(km|kilometer|kilometre)s?\.?$/i;

// A number pad has only its region's decimal key, so "." and "," each serve as both separators.
// No odometer shows three decimals, which makes "412.078" a whole number.
const POINT_DECIMAL_NUMBER = /^(\d+|\d{1,3}((, ?|\s)\d{3})+)(\.\d{0,2})?$/;
const COMMA_DECIMAL_NUMBER = /^(\d+|\d{1,3}([.\s]\d{3})+)(,\d{0,2})?$/;
const GROUP_SEPARATORS = /[,.\s]+(?=\d{3})/g;
const INCOMPLETE_GROUP = /^\d{1,3}[,.]\d{2}$/;

const readingSchema = v.pipe(
  v.string(),
  v.transform((text) => text.replace(MILE_SUFFIX, '').replace(KILOMETER_SUFFIX, '').trim()),
  v.nonEmpty('Enter the odometer reading'),
  v.check((text) => !text.startsWith('-'), 'The odometer can’t be below 0'),
  v.check((text) => !INCOMPLETE_GROUP.test(text), 'Is a digit missing? Enter it like 412,078'),
  v.check(
    (text) => POINT_DECIMAL_NUMBER.test(text) || COMMA_DECIMAL_NUMBER.test(text),
    'Enter the reading like 412,078',
  ),
  v.transform((text) => Number(text.replace(GROUP_SEPARATORS, '').replace(',', '.'))),
  v.maxValue(9_999_999, 'That’s too many digits. Check the odometer.'),
);

function findTypedUnits(text: string): Units | undefined {
  if (MILE_SUFFIX.test(text)) return 'imperial';
  return KILOMETER_SUFFIX.test(text) ? 'metric' : undefined;
}

/** The output is in miles. A unit after the number overrides `input.units`. */
export function parseOdometer(
  input: OdometerInput,
): v.SafeParseResult<v.GenericSchema<string, number>> {
  const text = getOdometerText(input).trim();
  const units = findTypedUnits(text) ?? input.units;
  const milesSchema = v.pipe(
    readingSchema,
    v.transform((reading) => convertToMiles(reading, units)),
  );
  return v.safeParse(milesSchema, text);
}
