import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { FAULT_SUMMARIES, type FaultCode } from '../../../domain/recorder/faults';
import { useRecorder } from '../../../hooks/eld/useRecorder';
import { useIsMoving } from '../../../hooks/useIsMoving';
import { LocationAccessBanner } from './LocationAccessBanner';

function summarizeFaults(codes: FaultCode[]): string {
  return codes.map((code) => FAULT_SUMMARIES[code]).join('. ');
}

/** Appendix A 4.6.2 and 4.6.3 require separate indicators for malfunctions and diagnostics. */
export function RecorderBanners(): ReactNode {
  const navigation = useNavigation();
  const connection = useRecorder((state) => state.connection);
  const malfunctions = useRecorder((state) => state.malfunctions);
  // The engine synchronization diagnostic is the disconnect, which has its own banner.
  const diagnostics = useRecorder((state) => state.diagnostics).filter((code) => code !== '2');
  const helpAction = useIsMoving()
    ? undefined
    : { label: 'What to do', onPress: () => navigation.navigate('RecorderHelp') };

  if (connection === 'idle') {
    return (
      <Banner
        icon="truck-outline"
        title="Connect to log driving"
        action={{ label: 'Choose truck', onPress: () => navigation.navigate('SelectVehicle') }}
      />
    );
  }
  return (
    <>
      {malfunctions.length > 0 && (
        <Banner
          tone="danger"
          title="ELD malfunction"
          message={summarizeFaults(malfunctions)}
          action={helpAction}
        />
      )}
      {connection === 'disconnected' && (
        <Banner tone="warning" title={FAULT_SUMMARIES[2]} action={helpAction} />
      )}
      {diagnostics.length > 0 && (
        <Banner
          tone="warning"
          icon="information-outline"
          title="Data diagnostic"
          message={summarizeFaults(diagnostics)}
          action={helpAction}
        />
      )}
      <LocationAccessBanner />
    </>
  );
}
