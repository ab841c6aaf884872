import { useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { MapViewProps } from '../../../components/native/mapView';
import { useIsWideLayout } from '../../../hooks/useIsWideLayout';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/metrics';
import { SIDE_PANEL_WIDTH } from './MapPanel';

/** How much of each map edge the toolbar, the panel and the system bars cover. */
export function useMapInsets(panelHeight: number): MapViewProps['insets'] {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const isWideLayout = useIsWideLayout();
  return useMemo(
    () => ({
      top: top + SPACING.gap + MIN_TOUCH_SIZE,
      right,
      bottom: isWideLayout ? bottom : panelHeight,
      left: isWideLayout ? left + SPACING.screenMargin + SIDE_PANEL_WIDTH : left,
    }),
    [top, right, bottom, left, isWideLayout, panelHeight],
  );
}
