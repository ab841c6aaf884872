import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Badge } from '../../../components/Badge';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { getErrorMessage } from '../../../components/errorMessage';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useRuntime } from '../../../hooks/useRuntime';
import { ROADSIDE_TITLE, RoadsideView } from './RoadsideView';

export function RoadsideScreen(): ReactNode {
  const lock = useMutation({ mutationFn: useRuntime().roadside.screenLock.lock });
  const failureMessage = lock.isError
    ? getErrorMessage(lock.error)
    : 'Set a passcode in your phone’s settings first.';

  return (
    <RoadsideView
      header={
        <ScreenHeader
          title={ROADSIDE_TITLE}
          trailing={<Badge label="Read only" icon="eye-outline" />}
        />
      }
      lockButton={
        <Button
          label="Lock"
          icon="lock-outline"
          variant="outlined"
          isBusy={lock.isPending}
          onPress={lock.mutate}
        />
      }
      lockFailure={
        (lock.isError || lock.data === false) && (
          <Banner tone="warning" title="Not locked" message={failureMessage} />
        )
      }
      canShareCopy
    />
  );
}
