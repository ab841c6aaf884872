import type { ReactNode } from 'react';

import type { IsoDate } from '../../../domain/timeZone';

export function DayRecordList(_props: Readonly<{ date: IsoDate }>): ReactNode {
  return null;
}
