import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { FieldError } from '../../../../components/FieldError';
import { SectionHeader } from '../../../../components/SectionHeader';
import { Sheet } from '../../../../components/Sheet';
import { replaceVehicle } from '../../../../domain/inspections/draft';
import type { Vehicle } from '../../../../domain/recorder/vehicle';
import { VehicleList } from '../../recorder/VehicleList';
import { VehicleRow } from '../../recorder/VehicleRow';
import type { SectionProps } from './draftForm';
import { OdometerField } from './OdometerField';

export function VehicleSection({ form }: SectionProps): ReactNode {
  const { draft, errors, changeDraft, getFieldRef } = form;
  const [isChoosing, setIsChoosing] = useState(false);

  function selectVehicle(vehicle: Vehicle): void {
    changeDraft((current) => replaceVehicle(current, vehicle));
    setIsChoosing(false);
  }

  return (
    <>
      <SectionHeader title="Truck" />
      <View ref={getFieldRef('vehicle')} style={styles.field}>
        <Card fill={errors.has('vehicle') ? 'dangerSoft' : 'surface'} style={styles.card}>
          <VehicleRow vehicle={draft.vehicle} onPress={() => setIsChoosing(true)} />
        </Card>
        <FieldError message={errors.get('vehicle')} />
      </View>
      <OdometerField form={form} />
      <Sheet
        isVisible={isChoosing}
        title="Which truck?"
        message={draft.vehicle ? `You’re inspecting Unit ${draft.vehicle.unitNumber}.` : undefined}
        onDismiss={() => setIsChoosing(false)}
        footer={<Button label="Cancel" variant="outlined" onPress={() => setIsChoosing(false)} />}
      >
        <VehicleList selectedVehicle={draft.vehicle} onSelect={selectVehicle} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  card: { paddingVertical: 4 },
});
