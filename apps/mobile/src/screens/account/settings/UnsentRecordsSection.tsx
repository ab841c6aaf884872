import { useMutation } from '@tanstack/react-query';
import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ErrorBanner } from '../../../components/ErrorBanner';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { SyncBadge } from '../../../components/SyncBadge';
import { formatCount } from '../../../domain/text';
import { useRuntime } from '../../../hooks/useRuntime';
import { useUnsentRecords } from '../../../hooks/useUnsentRecords';

const PENDING_HINT = 'Your records are safe on this phone and will be sent automatically.';
const REJECTED_HINT =
  'Your records are safe on this phone. If Retry doesn’t help, show your fleet this:';

export function UnsentRecordsSection(): ReactNode {
  const { data: unsent, error } = useUnsentRecords();
  if (error) return <ErrorBanner error={error} />;
  if (!unsent?.recordCount) return null;

  return (
    <>
      <SectionHeader title="Not sent yet" />
      <ListCard>
        {unsent.groups.map(({ kind, label, oldestCreatedAtMs, recordCount, state }) => (
          <ListRow
            key={`${kind}.${state}`}
            title={label}
            subtitle={`${formatCount(recordCount, 'record')} since ${format(oldestCreatedAtMs, 'MMM\u00a0d')}`}
            trailing={<SyncBadge state={state} />}
          />
        ))}
        <View style={styles.footer}>
          <AppText variant="secondary" color="textMuted">
            {unsent.hasRejections ? REJECTED_HINT : PENDING_HINT}
          </AppText>
          {unsent.groups.map(
            ({ kind, label, rejectionDetail }) =>
              rejectionDetail !== null && (
                <AppText key={kind} variant="secondary" selectable>
                  {label}: “{rejectionDetail}”
                </AppText>
              ),
          )}
          <RetryControl />
        </View>
      </ListCard>
    </>
  );
}

function RetryControl(): ReactNode {
  const { account, connectivity } = useRuntime();
  const isOnline = useStore(connectivity.store, (state) => state.isOnline);
  const retry = useMutation({ mutationFn: account.retryUnsentRecords });
  return (
    <>
      <ErrorBanner error={retry.error} />
      {retry.isSuccess && (
        <Banner
          tone="warning"
          title={
            isOnline ? 'Still not sent. Try again later.' : 'Still not sent. Check your signal.'
          }
        />
      )}
      <Button
        label="Retry"
        icon="refresh"
        variant="outlined"
        size="compact"
        onPress={retry.mutate}
        isBusy={retry.isPending}
      />
    </>
  );
}

const styles = StyleSheet.create({
  footer: { gap: 12, paddingVertical: 12 },
});
