import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '../../../../components/Button';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { ErrorBanner } from '../../../../components/ErrorBanner';
import { useRuntime } from '../../../../hooks/useRuntime';
import { useScreenSubmission } from '../../../../hooks/useSubmission';

export function DiscardDraftButton({ draftId }: Readonly<{ draftId: string }>): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useScreenSubmission(useRuntime().inspections.discardDraft);
  return (
    <>
      <Button
        label="Delete draft"
        icon="trash-can-outline"
        variant="tonalDanger"
        size="compact"
        style={styles.button}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming && !deletion.isSuccess}
        title="Delete this draft?"
        message="Its answers, notes and photos are removed from this phone."
        confirmLabel="Delete"
        isDestructive
        isBusy={deletion.isPending}
        onConfirm={() => deletion.mutate(draftId)}
        onCancel={() => setIsConfirming(false)}
      >
        <ErrorBanner error={deletion.error} />
      </ConfirmSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', marginTop: 8 },
});
