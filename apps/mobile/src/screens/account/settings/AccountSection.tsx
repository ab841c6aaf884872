import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { Banner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { useIsMoving } from '../../../hooks/useIsMoving';
import { useRuntime } from '../../../hooks/useRuntime';
import { DeleteLocalDataSheet } from './DeleteLocalDataSheet';
import { SignOutSheet } from './SignOutSheet';

type SheetName = 'signOut' | 'deleteLocalData';

export function AccountSection(): ReactNode {
  const navigation = useNavigation();
  const isMoving = useIsMoving();
  const upload = useMutation({ mutationFn: useRuntime().account.uploadPendingRecords });
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null);
  const [isDataDeleted, setIsDataDeleted] = useState(false);
  // Both actions end Driving Mode, and signing out would leave the drive without a driver.
  const movingHint = isMoving ? 'Available when you’re stopped' : undefined;

  function openSheet(name: SheetName): void {
    upload.mutate();
    setIsDataDeleted(false);
    setVisibleSheet(name);
  }

  const closeSheet = (): void => setVisibleSheet(null);

  return (
    <>
      <SectionHeader title="Account" />
      {isDataDeleted && <Banner tone="accent" title="Local data deleted" />}
      <ListCard>
        <ListRow
          title="Send feedback"
          leading={<Icon name="message-text-outline" />}
          onPress={() => navigation.navigate('Feedback')}
        />
        <ListRow
          title="Sign out"
          subtitle={movingHint}
          leading={<Icon name="logout" />}
          onPress={isMoving ? undefined : () => openSheet('signOut')}
        />
        <ListRow
          title="Delete local data"
          titleColor="danger"
          subtitle={movingHint}
          leading={<Icon name="trash-can-outline" color="danger" />}
          onPress={isMoving ? undefined : () => openSheet('deleteLocalData')}
        />
      </ListCard>
      <SignOutSheet
        isVisible={visibleSheet === 'signOut' && !isMoving}
        isUploading={upload.isPending}
        onClose={closeSheet}
      />
      <DeleteLocalDataSheet
        isVisible={visibleSheet === 'deleteLocalData' && !isMoving}
        isUploading={upload.isPending}
        onClose={closeSheet}
        onDeleted={() => {
          setIsDataDeleted(true);
          closeSheet();
        }}
      />
    </>
  );
}
