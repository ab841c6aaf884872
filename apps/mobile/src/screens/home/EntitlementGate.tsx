import type { ReactNode } from 'react';

import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StateView } from '../../components/StateView';
import type { EntitlementName } from '../../domain/driver';
import { useEntitlement } from '../../hooks/useEntitlement';
import { SavedLogsButton } from '../eld/roadside/SavedLogsButton';
import { LOCKED_MESSAGE, TOOLS } from './tools';

type Props = Readonly<{ tool: EntitlementName; children: ReactNode }>;

/** Replaces a tool's screen with the locked state while the driver lacks the entitlement. */
export function EntitlementGate({ tool, children }: Props): ReactNode {
  const isEntitled = useEntitlement(tool);
  if (isEntitled) return children;
  return (
    <Screen header={<ScreenHeader title={TOOLS[tool].title} />}>
      <StateView
        icon="lock-outline"
        tone="neutral"
        title={LOCKED_MESSAGE}
        message={TOOLS[tool].description}
      >
        {tool === 'eld' && <SavedLogsButton />}
      </StateView>
    </Screen>
  );
}
