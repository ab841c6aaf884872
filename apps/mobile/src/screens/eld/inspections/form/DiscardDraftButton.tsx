import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { getErrorMessage } from '../../../../components/errorMessage';
import { useRuntime } from '../../../../hooks/useRuntime';
import { useLogSubmission } from '../../log/useLogSubmission';

export function DiscardDraftButton({ draftId }: Readonly<{ draftId: string }>): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useLogSubmission(useRuntime().inspections.discardDraft);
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
        {deletion.error && <Banner tone="danger" title={getErrorMessage(deletion.error)} />}
      </ConfirmSheet>
    </>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'center', marginTop: 8 },
});
