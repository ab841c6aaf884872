import { useMemo, useState } from 'react';

import type { ConditionLine, MapCamera } from '../../../components/native/mapView';
import { getDisplayedCondition } from '../../../domain/roadConditions';
import { useRoadSegments } from '../../../hooks/map/useRoadSegments';
import { useNowMs } from '../../../hooks/useNowMs';

// Below this zoom, a phone shows more than the cells that `useRoadSegments` loads.
const MIN_CONDITION_ZOOM = 7.5;

export interface ConditionLayer {
  isVisible: boolean;
  /** `saved`: the last refresh failed, and `lines` comes from an earlier one. */
  status: 'tooWide' | 'loading' | 'failed' | 'saved' | 'empty' | 'current';
  lines: ConditionLine[];
  toggleVisibility: () => void;
}

function getQueryStatus({
  data,
  isError,
}: ReturnType<typeof useRoadSegments>): ConditionLayer['status'] {
  if (!data) return isError ? 'failed' : 'loading';
  if (isError) return 'saved';
  return data.length === 0 ? 'empty' : 'current';
}

/** The map's road condition lines around `camera`. They are requested only while visible. */
export function useConditionLayer(camera: MapCamera): ConditionLayer {
  const [isVisible, setIsVisible] = useState(false);
  const nowMs = useNowMs(60_000);
  const isTooWide = camera.zoom < MIN_CONDITION_ZOOM;
  const query = useRoadSegments(camera.center, isVisible && !isTooWide);
  const segments = query.isEnabled ? query.data : undefined;
  const lines = useMemo(
    () =>
      (segments ?? []).map((segment) => ({
        ...segment,
        condition: getDisplayedCondition(segment, nowMs),
      })),
    [segments, nowMs],
  );

  return {
    isVisible,
    status: isTooWide ? 'tooWide' : getQueryStatus(query),
    lines,
    toggleVisibility: () => setIsVisible(!isVisible),
  };
}
