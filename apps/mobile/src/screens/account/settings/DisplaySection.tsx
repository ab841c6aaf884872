import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { ChipGroup } from '../../../components/ChipGroup';
import { getErrorMessage } from '../../../components/errorMessage';
import { ListCard } from '../../../components/ListCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { usePreferences } from '../../../hooks/usePreferences';
import { useRuntime } from '../../../hooks/useRuntime';

const UNIT_OPTIONS = [
  { value: 'imperial', label: 'Miles' },
  { value: 'metric', label: 'Kilometers' },
] as const;

const THEME_OPTIONS = [
  { value: 'system', label: 'Auto' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function DisplaySection(): ReactNode {
  const preferences = usePreferences();
  const update = useMutation({ mutationFn: useRuntime().preferences.update });
  return (
    <>
      <SectionHeader title="Display" />
      <ListCard>
        <ChoiceRow
          label="Units"
          options={UNIT_OPTIONS}
          value={preferences.units}
          onChange={(units) => update.mutate({ units })}
        />
        <ChoiceRow
          label="Theme"
          options={THEME_OPTIONS}
          value={preferences.theme}
          onChange={(theme) => update.mutate({ theme })}
        />
      </ListCard>
      {update.isError && <Banner tone="danger" title={getErrorMessage(update.error)} />}
    </>
  );
}

function ChoiceRow<Value extends string>(
  props: ComponentProps<typeof ChipGroup<Value>>,
): ReactNode {
  return (
    <View style={styles.row}>
      <AppText variant="bodyStrong">{props.label}</AppText>
      <ChipGroup {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
    paddingVertical: 8,
  },
});
