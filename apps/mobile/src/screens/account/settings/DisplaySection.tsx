import { useMutation } from '@tanstack/react-query';
import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ChipGroup } from '../../../components/ChipGroup';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { ListCard } from '../../../components/ListCard';
import { SectionHeader } from '../../../components/SectionHeader';
import { WrappingRow } from '../../../components/WrappingRow';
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
      <ErrorBanner error={update.error} />
    </>
  );
}

function ChoiceRow<Value extends string>(
  props: ComponentProps<typeof ChipGroup<Value>>,
): ReactNode {
  return (
    <WrappingRow style={styles.row}>
      <AppText variant="bodyStrong">{props.label}</AppText>
      <ChipGroup {...props} />
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 8 },
});
