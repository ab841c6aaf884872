export type TimePickerProps = object;
