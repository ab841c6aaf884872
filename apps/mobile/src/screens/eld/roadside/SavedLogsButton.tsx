import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '../../../components/Button';
import { useDutyLog } from '../../../hooks/eld/useDutyLog';

/** A driver must be able to show the last 7 days (49 CFR 395.8(k)(2)), with or without the tool. */
export function SavedLogsButton(): ReactNode {
  const navigation = useNavigation();
  const { log } = useDutyLog();
  if (log.timeline.length === 0) return null;
  return (
    <Button
      label="Open saved logs"
      icon="police-badge-outline"
      onPress={() => navigation.navigate('SavedLogs')}
    />
  );
}
