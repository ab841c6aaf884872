import type { ComponentProps, ReactNode } from 'react';

import type { SyncState } from '../domain/syncState';
import { Badge } from './Badge';

const BADGES: Record<SyncState, ComponentProps<typeof Badge>> = {
  pending: { label: 'Pending', tone: 'warning', icon: 'cloud-upload-outline' },
  synced: { label: 'Synced', tone: 'neutral', icon: 'check' },
  rejected: { label: 'Not accepted', tone: 'danger', icon: 'alert-circle-outline' },
};

export function SyncBadge({ state }: Readonly<{ state: SyncState | undefined }>): ReactNode {
  return state && <Badge {...BADGES[state]} />;
}
