import type { IsoDate } from '../../domain/timeZone';

/** A compact control that shows `value` and opens a calendar. */
export type DatePickerProps = Readonly<{
  /** Read by screen readers. */
  label: string;
  value: IsoDate;
  minDate: IsoDate;
  maxDate: IsoDate;
  onChange: (value: IsoDate) => void;
}>;
