import { useNavigation } from '@react-navigation/native';
import type { ComponentProps, ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { StateView } from '../../../components/StateView';
import type { SyncState } from '../../../domain/syncState';
import { useSyncStates } from '../../../hooks/useSyncStates';

const RECEIPTS: Record<SyncState, ComponentProps<typeof StateView>> = {
  pending: {
    icon: 'cloud-upload-outline',
    title: 'Feedback saved',
    message: 'Thank you. It goes out by itself as soon as you have signal.',
  },
  synced: {
    icon: 'check',
    title: 'Feedback sent',
    message: 'Thank you. What drivers tell us decides what changes next.',
  },
  rejected: {
    icon: 'alert-circle-outline',
    tone: 'danger',
    title: 'Feedback not accepted',
    message: 'Mileward couldn’t take it. It stays saved on this phone.',
  },
};

/** Follows submitted feedback from the outbox to the server. */
export function FeedbackReceipt({ feedbackId }: Readonly<{ feedbackId: string }>): ReactNode {
  const navigation = useNavigation();
  const getSyncState = useSyncStates();
  return (
    <StateView {...RECEIPTS[getSyncState(feedbackId) ?? 'pending']}>
      <Button label="Done" onPress={() => navigation.goBack()} />
    </StateView>
  );
}
