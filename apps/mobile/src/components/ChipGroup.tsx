import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Chip } from './Chip';

type Props<Value> = Readonly<{
  /** Read by screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
}>;

export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 8 },
});
