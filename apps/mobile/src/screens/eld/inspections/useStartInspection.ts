import { useNavigation } from '@react-navigation/native';

import { getTripDetails } from '../../../domain/eld/log';
import { predictInspectionType, type Inspection } from '../../../domain/inspections/inspection';
import { useRuntime } from '../../../hooks/useRuntime';

/** Returns the function that opens a new draft, filled in from the recorder and the trip details. */
export function useStartInspection(lastInspection: Inspection | undefined): () => void {
  const navigation = useNavigation();
  const { dutyLog, inspections, preferences, recorder, services } = useRuntime();

  return () => {
    const { vehicle, reading } = recorder.store.getState();
    const { units } = preferences.store.getState();
    const draftId = inspections.startDraft({
      type: predictInspectionType(lastInspection, services.clock.getNowMs()),
      vehicle,
      odometer: { typedText: null, recordedMi: reading?.odometerMi ?? null, units },
      trailerNumbers: getTripDetails(dutyLog.store.getState().log).trailerNumbers,
    });
    navigation.navigate('InspectionForm', { draftId });
  };
}
