import { millisecondsInHour } from 'date-fns/constants';

import type { DutyStatus } from '../../domain/eld/events';
import type { DayLog } from '../../domain/hours/dayLog';
import { formatInstant } from '../../domain/timeZone';

export const GRID_ROWS: DutyStatus[] = ['OFF', 'SB', 'D', 'ON'];

const GRID_SIZES = {
  regular: { rowHeight: 27, headerHeight: 20, labelWidth: 30, totalWidth: 44, fontSize: 11.5 },
  large: { rowHeight: 35, headerHeight: 23, labelWidth: 34, totalWidth: 47, fontSize: 14 },
};

export type GridSize = keyof typeof GRID_SIZES;

/** The plot area inside the drawing, and its scales. */
export interface GridLayout {
  left: number;
  right: number;
  top: number;
  bottom: number;
  rowHeight: number;
  fontSize: number;
  getX: (instantMs: number) => number;
  /** The vertical center of the row. */
  getY: (status: DutyStatus) => number;
}

export interface HourMark {
  instantMs: number;
  /** The clock hour, from 0 to 23. A daylight-saving change skips or repeats one. */
  hour: number;
}

export function createGridLayout(
  { startMs, endMs }: Pick<DayLog, 'startMs' | 'endMs'>,
  width: number,
  size: GridSize,
): GridLayout {
  const { rowHeight, headerHeight: top, labelWidth: left, totalWidth, fontSize } = GRID_SIZES[size];
  const right = width - totalWidth;
  return {
    left,
    right,
    top,
    bottom: top + rowHeight * GRID_ROWS.length,
    rowHeight,
    fontSize,
    getX: (instantMs) => left + ((instantMs - startMs) / (endMs - startMs)) * (right - left),
    getY: (status) => top + (GRID_ROWS.indexOf(status) + 0.5) * rowHeight,
  };
}

export function listHourMarks(startMs: number, endMs: number, timezone: string): HourMark[] {
  const marks: HourMark[] = [];
  for (let instantMs = startMs; instantMs <= endMs; instantMs += millisecondsInHour) {
    marks.push({ instantMs, hour: Number(formatInstant(instantMs, timezone, 'H')) });
  }
  return marks;
}
