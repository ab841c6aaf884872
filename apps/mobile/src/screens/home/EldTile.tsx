import type { ReactNode } from 'react';

import { ToolTile } from './ToolTile';

export function EldTile({ onPress }: Readonly<{ onPress: () => void }>): ReactNode {
  return <ToolTile tool="eld" subtitle="Hours, inspections and roadside" onPress={onPress} />;
}
