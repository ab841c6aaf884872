import type { ReactNode } from 'react';

import type { IconName } from '../../../components/Icon';
import { IconTile } from '../../../components/IconTile';
import { ListCard } from '../../../components/ListCard';
import { ListRow } from '../../../components/ListRow';
import { TREND_DAY_COUNT } from '../../../domain/check-in/scoreTrend';

type Props = Readonly<{ icon: IconName; title: string; message: string }>;

/** The empty state of one section, on a screen whose other sections have content. */
export function EmptySection({ icon, title, message }: Props): ReactNode {
  return (
    <ListCard>
      <ListRow leading={<IconTile icon={icon} />} title={title} subtitle={message} />
    </ListCard>
  );
}

export function NoEventsSection(): ReactNode {
  return (
    <EmptySection
      icon="check"
      title="No events"
      message={`None in the last ${TREND_DAY_COUNT} days.`}
    />
  );
}
