import type { ClockTime } from '../../domain/eld/changes/editTimes';

/** The picker is open for as long as it is mounted. */
export type TimePickerProps = Readonly<{
  label: string;
  value: ClockTime;
  onChange: (value: ClockTime) => void;
  /** Called when a picker that is a dialog closes itself. */
  onClose: () => void;
}>;
