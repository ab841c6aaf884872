import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../../components/Banner';
import { ChipGroup } from '../../../../components/ChipGroup';
import { TextField } from '../../../../components/TextField';
import { updateOdometer, type InspectionDraft } from '../../../../domain/inspections/draft';
import {
  formatOdometer,
  getOdometerText,
  isPlausibleOdometer,
  ODOMETER_UNITS,
} from '../../../../domain/inspections/odometer';
import { joinMeasurement } from '../../../../domain/units';
import { useInspectionHistory } from '../../../../hooks/eld/useInspections';
import { useRecorder } from '../../../../hooks/eld/useRecorder';
import { useRuntime } from '../../../../hooks/useRuntime';
import { parseOdometer } from '../../../../validation/odometer';
import type { SectionProps } from './draftForm';

const UNIT_OPTIONS = (['imperial', 'metric'] as const).map((value) => ({
  value,
  label: ODOMETER_UNITS[value].symbol,
}));

/** The recorder can connect after the form has opened, and a draft can be resumed miles later. */
function useRecordedOdometer({ id, odometer, vehicle }: InspectionDraft): void {
  const { inspections } = useRuntime();
  const recordedMi = useRecorder(({ reading, vehicle: connectedVehicle }) => {
    if (!reading || connectedVehicle?.id !== vehicle?.id) return undefined;
    const changeMi = Math.abs(reading.odometerMi - (odometer.recordedMi ?? Infinity));
    return changeMi >= 1 ? reading.odometerMi : undefined;
  });
  useEffect(() => {
    if (recordedMi === undefined) return;
    void inspections.updateDraft(id, (draft) => updateOdometer(draft, { recordedMi }));
  }, [id, inspections, recordedMi]);
}

export function OdometerField({ form }: SectionProps): ReactNode {
  const { draft, errors, changeDraft, getFieldRef } = form;
  const [isFocused, setIsFocused] = useState(false);
  useRecordedOdometer(draft);

  return (
    <View ref={getFieldRef('odometer')} style={styles.field}>
      <TextField
        label={`Odometer (${ODOMETER_UNITS[draft.odometer.units].name})`}
        value={getOdometerText(draft.odometer)}
        onChangeText={(typedText) =>
          changeDraft((current) => updateOdometer(current, { typedText }))
        }
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        error={errors.get('odometer')}
        inputMode="decimal"
        returnKeyType="done"
        trailing={
          <View style={styles.units}>
            <ChipGroup
              label="Odometer unit"
              options={UNIT_OPTIONS}
              value={draft.odometer.units}
              onChange={(units) => changeDraft((current) => updateOdometer(current, { units }))}
            />
          </View>
        }
      />
      {!isFocused && <ImplausibleOdometerWarning draft={draft} />}
    </View>
  );
}

/** Does not block the submission: the earlier reading can be the wrong one. */
function ImplausibleOdometerWarning({ draft }: Readonly<{ draft: InspectionDraft }>): ReactNode {
  const { odometer, vehicle } = draft;
  const { data: history } = useInspectionHistory();
  const lastInspection = history?.inspections.find(({ vehicleId }) => vehicleId === vehicle?.id);
  const lastKnownMi = odometer.recordedMi ?? lastInspection?.odometer;
  const { success, output } = parseOdometer(odometer);
  if (!success || lastKnownMi === undefined || isPlausibleOdometer(output, lastKnownMi))
    return null;
  const lastReading = joinMeasurement(formatOdometer(lastKnownMi, odometer.units));
  return (
    <Banner
      tone="warning"
      title="Check the digits and the unit"
      message={`This truck last read ${lastReading}.`}
    />
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
  units: { padding: 6 },
});
