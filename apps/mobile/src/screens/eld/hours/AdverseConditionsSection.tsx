import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { canDeclareAdverseConditions } from '../../../domain/hours/adverseConditions';
import type { HoursOfService } from '../../../domain/hours/hoursOfService';
import { useRuntime } from '../../../hooks/useRuntime';

export function AdverseConditionsSection({
  hours,
}: Readonly<{ hours: HoursOfService }>): ReactNode {
  const navigation = useNavigation();
  const isDeclared = hours.shift.extensionMs > 0;
  return (
    <>
      <SectionHeader title="Exception" />
      <Card style={styles.card}>
        <ListRow
          leading={<IconTile icon="weather-snowy-heavy" tone={isDeclared ? 'warning' : 'accent'} />}
          title="Adverse driving conditions"
          subtitle={describeAvailability(hours)}
          onPress={
            !isDeclared && canDeclareAdverseConditions(hours)
              ? () => navigation.navigate('AdverseConditions')
              : undefined
          }
        />
        {isDeclared && <WithdrawButton />}
      </Card>
    </>
  );
}

function describeAvailability(hours: HoursOfService): string {
  if (hours.shift.extensionMs > 0) return 'Declared. This shift has 2 more hours to drive.';
  return canDeclareAdverseConditions(hours)
    ? 'Up to 2 more hours for weather or traffic you couldn’t foresee.'
    : 'You can declare them once you’re back on duty.';
}

function WithdrawButton(): ReactNode {
  const { hours } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const withdrawal = useMutation({ mutationFn: () => hours.withdrawAdverseConditions() });
  return (
    <>
      <Button
        label="Withdraw declaration"
        variant="outlined"
        size="compact"
        onPress={() => setIsConfirming(true)}
        style={styles.button}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title="Give up the 2 extra hours?"
        message="This shift goes back to 11 and 14 hours. Any driving past them becomes a violation."
        confirmLabel="Withdraw"
        isDestructive
        isBusy={withdrawal.isPending}
        onConfirm={withdrawal.mutate}
        onCancel={() => setIsConfirming(false)}
      >
        <ErrorBanner error={withdrawal.error} />
      </ConfirmSheet>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: 4 },
  button: { marginBottom: 12 },
});
