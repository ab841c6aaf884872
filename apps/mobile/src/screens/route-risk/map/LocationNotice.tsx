import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { StateView } from '../../../components/StateView';
import type { LocationProblem } from '../../../hooks/map/useOwnPosition';
import { useRuntime } from '../../../hooks/useRuntime';

const NOTICES: Record<LocationProblem, { title: string; message: string }> = {
  undetermined: {
    title: 'See what’s near you',
    message: 'Mileward needs your location to show what’s around you and how far it is.',
  },
  denied: {
    title: 'Location access is off',
    message: 'Allow location for Mileward in Settings to see what’s near you.',
  },
  approximate: {
    title: 'Location is only approximate',
    message: 'Turn on precise location for Mileward in Settings to see what’s near you.',
  },
  servicesOff: {
    title: 'This phone’s location is off',
    message: 'Turn on location in Settings to see what’s near you.',
  },
  noFix: {
    title: 'No GPS signal',
    message: 'Your position appears as soon as the phone has a clear view of the sky.',
  },
};

type Props = Readonly<{ problem: LocationProblem }>;

function useLocationAction(
  problem: LocationProblem,
): { label: string; onPress: () => void } | undefined {
  const { locationFeed, reportError, services } = useRuntime();
  if (problem === 'noFix') return undefined;

  function resolveProblem(): Promise<unknown> {
    if (problem === 'undetermined') return locationFeed.requestAccess('foreground');
    if (problem === 'servicesOff') return services.appLifecycle.openLocationSettings();
    return services.appLifecycle.openSystemSettings();
  }

  return {
    label: problem === 'undetermined' ? 'Use my location' : 'Turn on',
    onPress: () => void resolveProblem().catch(reportError),
  };
}

export function LocationBanner({ problem }: Props): ReactNode {
  const action = useLocationAction(problem);
  return <Banner icon="crosshairs-question" title={NOTICES[problem].title} action={action} />;
}

export function LocationState({ problem }: Props): ReactNode {
  const action = useLocationAction(problem);
  return (
    <StateView icon="crosshairs-question" {...NOTICES[problem]}>
      {action && <Button variant="outlined" {...action} />}
    </StateView>
  );
}
