import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { readBody } from '../../api/client';
import type { BehaviourStats } from '../../domain/check-in/behaviourStats';
import { buildScoreTrend, getTrendRange, type TrendDay } from '../../domain/check-in/scoreTrend';
import type { DateRange } from '../../domain/dateRange';
import { getIsoDate } from '../../domain/timeZone';
import { useDriver } from '../useDriver';
import { useRuntime } from '../useRuntime';
import { useServerQuery } from '../useServerQuery';
import { useToday } from './useToday';

/** The range is in no query key, so that saved data is still found offline on a later day. */
function useTrendRangeGetter(): () => DateRange {
  const { clock } = useRuntime().services;
  const { timezone } = useDriver();
  return () => getTrendRange(getIsoDate(clock.getNowMs(), timezone));
}

export function useScoreTrend(): { query: UseQueryResult; days: TrendDay[] | undefined } {
  const getRange = useTrendRangeGetter();
  const today = useToday();
  const query = useServerQuery('scores', [], (api) =>
    readBody(api.GET('/scores', { params: { query: getRange() } })),
  );
  const days = useMemo(() => query.data && buildScoreTrend(query.data, today), [query.data, today]);
  return { query, days };
}

export function useBehaviourStats(): UseQueryResult<BehaviourStats> {
  const getRange = useTrendRangeGetter();
  return useServerQuery('events', ['stats'], (api) =>
    readBody(api.GET('/stats', { params: { query: getRange() } })),
  );
}
