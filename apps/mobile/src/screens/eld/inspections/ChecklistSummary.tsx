import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SectionHeader } from '../../../components/SectionHeader';
import { COMPONENT_LABELS } from '../../../domain/inspections/checklist';
import type { Inspection } from '../../../domain/inspections/inspection';

type Props = Readonly<{ title: string; inspection: Inspection; trailerNumber: string | null }>;

export function ChecklistSummary({ title, inspection, trailerNumber }: Props): ReactNode {
  const items = inspection.items.filter((item) => item.trailerNumber === trailerNumber);
  return (
    <>
      <SectionHeader title={title} />
      <Card>
        {items.map(({ component, ok }) => (
          <View key={component} accessible style={styles.row}>
            <AppText style={styles.label}>{COMPONENT_LABELS[component]}</AppText>
            <Icon
              name={ok ? 'check' : 'wrench-outline'}
              size={18}
              color={ok ? 'accent' : 'danger'}
            />
            <AppText variant="label" color={ok ? 'accent' : 'danger'}>
              {ok ? 'OK' : 'Defect'}
            </AppText>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flex: 1 },
});
