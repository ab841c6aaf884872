import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useEntitlement } from '../../../hooks/useEntitlement';
import { useRuntime } from '../../../hooks/useRuntime';
import { useWakeLock } from '../../../hooks/useWakeLock';
import { SPACING } from '../../../theme/metrics';
import { ROADSIDE_TITLE, RoadsideView } from './RoadsideView';

/** While locked, `children` are unmounted, so no tab, gesture, prompt or notification shows them. */
export function RoadsideLockGate({ children }: Readonly<{ children: ReactNode }>): ReactNode {
  const isLocked = useStore(useRuntime().roadside.screenLock.store, (state) => state.isLocked);
  return isLocked ? <LockedRoadsideScreen /> : children;
}

function LockedRoadsideScreen(): ReactNode {
  const navigation = useNavigation();
  const hasEld = useEntitlement('eld');
  const unlock = useMutation({
    mutationFn: useRuntime().roadside.screenLock.unlock,
    onSuccess(isUnlocked) {
      // The tab navigator lost its state when it was unmounted.
      if (isUnlocked && hasEld) navigation.navigate('Eld', { screen: 'Roadside' }, { pop: true });
    },
  });
  // The officer could not wake a phone that went to sleep.
  useWakeLock();

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => true);
    return () => subscription.remove();
  }, []);

  return (
    <RoadsideView
      header={
        <View style={styles.header}>
          <AppText role="heading" variant="header" style={styles.title}>
            {ROADSIDE_TITLE}
          </AppText>
          <Badge label="Locked" icon="lock" tone="solid" />
        </View>
      }
      lockButton={
        <Button
          label="Unlock"
          icon="lock-open-variant-outline"
          variant="outlined"
          isBusy={unlock.isPending}
          onPress={unlock.mutate}
        />
      }
      lockFailure={
        (unlock.isError || unlock.data === false) && (
          <Banner
            tone="warning"
            icon="lock-outline"
            title="Still locked"
            message="Unlock with this phone’s passcode, face or fingerprint."
          />
        )
      }
      canShareCopy={false}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 60,
    paddingHorizontal: SPACING.screenMargin,
  },
  title: { flex: 1 },
});
