import { useNavigation } from '@react-navigation/native';

import { getTripDetails } from '../../../domain/eld/log';
import { formatOdometerInput } from '../../../domain/inspections/draft';
import { predictInspectionType, type Inspection } from '../../../domain/inspections/inspection';
import { useRuntime } from '../../../hooks/useRuntime';
import { useVehicles } from '../../../hooks/useVehicles';

/** Returns the function that opens a new draft, filled in from the recorder and the trip details. */
export function useStartInspection(lastInspection: Inspection | undefined): () => void {
  const navigation = useNavigation();
  const { dutyLog, inspections, recorder, services } = useRuntime();
  // Saves the fleet's vehicles for a form that is opened without signal.
  useVehicles();

  return () => {
    const { vehicle, reading } = recorder.store.getState();
    const draftId = inspections.startDraft({
      type: predictInspectionType(lastInspection, services.clock.getNowMs()),
      vehicle,
      odometer: formatOdometerInput(reading),
      trailerNumbers: getTripDetails(dutyLog.store.getState().log).trailerNumbers,
    });
    navigation.navigate('InspectionForm', { draftId });
  };
}
