import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { StateView } from '../../components/StateView';
import { trimEventLists } from '../../hooks/check-in/useEventPages';
import { useEventList, useNewEvents } from '../../hooks/check-in/useEvents';
import { EventList } from './EventList';

export function ActivityScreen(): ReactNode {
  const queryClient = useQueryClient();
  const [filter, setFilter] = useState<'all' | 'new'>('all');
  const list = useEventList({ onlyNew: filter === 'new' });
  const newCount = useNewEvents().count;

  useEffect(() => () => trimEventLists(queryClient), [queryClient]);

  const filterOptions = [
    { value: 'all', label: 'All' },
    { value: 'new', label: `New · ${newCount}` },
  ] as const;
  const emptyState =
    filter === 'all' ? (
      <StateView
        icon="play-box-outline"
        title="No events yet"
        message="When your truck’s camera records an event, you can watch it here and add your side."
      />
    ) : (
      <StateView
        icon="check-all"
        title="You’re all caught up"
        message="You have no new events to watch."
      >
        <Button label="Show all events" variant="outlined" onPress={() => setFilter('all')} />
      </StateView>
    );
  const hasFilters = filter === 'new' || Boolean(list.events?.length);

  return (
    <Screen header={<ScreenHeader title="Activity" />} isScrollable={false}>
      <EventList
        list={list}
        header={
          hasFilters && (
            <ChipGroup
              label="Events to show"
              options={filterOptions}
              value={filter}
              onChange={setFilter}
            />
          )
        }
        emptyState={emptyState}
        isGroupedByDay
      />
    </Screen>
  );
}
