import type { ReactNode } from 'react';

import { ToolTile } from './ToolTile';

export function CheckInTile({ onPress }: Readonly<{ onPress: () => void }>): ReactNode {
  return <ToolTile tool="checkin" subtitle="Your events and trends" onPress={onPress} />;
}
