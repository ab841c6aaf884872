import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { useDriveView } from '../../../hooks/useDrive';
import { ThemeContext } from '../../../theme/ThemeContext';
import { DriveDashboard } from './DriveDashboard';
import { DriveSummaryView } from './DriveSummaryView';

/** Always dark, so that it does not glare in a cab at night. Opening it never starts a drive. */
export function DrivingModeScreen(): ReactNode {
  const view = useDriveView();
  const isFocused = useIsFocused();
  return (
    <ThemeContext value="dark">
      {isFocused && <StatusBar style="light" />}
      {view ? <DriveDashboard view={view} /> : <DriveSummaryView />}
    </ThemeContext>
  );
}
