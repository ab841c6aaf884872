import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../../components/Button';
import { ListCard } from '../../../../components/ListCard';
import { formatPart } from '../../../../domain/inspections/checklist';
import {
  normalizeTrailerNumber,
  passItems,
  type DraftTrailer,
} from '../../../../domain/inspections/draft';
import { listUnrepairedComponents } from '../../../../domain/inspections/priorDefects';
import { RADIUS } from '../../../../theme/metrics';
import { ChecklistRow } from './ChecklistRow';
import type { SectionProps } from './draftForm';

type Props = SectionProps & Readonly<{ trailer?: DraftTrailer }>;

/** The items of `trailer`, or without it those of the vehicle. */
export function Checklist({ form, trailer }: Props): ReactNode {
  const items = form.draft.items.filter(({ trailerId }) => trailerId === (trailer?.id ?? null));
  const trailerNumber = trailer ? normalizeTrailerNumber(trailer.number) : null;
  const unrepairedComponents = listUnrepairedComponents(form.priorDefects, trailerNumber);
  // An item with an open defect needs an answer of its own.
  const passableIds = items
    .filter(({ ok, component }) => ok === null && !unrepairedComponents.includes(component))
    .map(({ id }) => id);
  const quantifier = passableIds.length === items.length ? 'all' : 'the other';
  return (
    <>
      <View style={styles.clip}>
        <ListCard>
          {items.map((item) => (
            <ChecklistRow
              key={item.id}
              form={form}
              item={item}
              partLabel={formatPart({ ...item, trailerNumber })}
              hasOpenDefect={unrepairedComponents.includes(item.component)}
            />
          ))}
        </ListCard>
      </View>
      {passableIds.length > 1 && (
        <Button
          label={`Mark ${quantifier} ${passableIds.length} OK`}
          icon="check-all"
          variant="outlined"
          onPress={() => form.changeDraft((draft) => passItems(draft, passableIds))}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  clip: { borderRadius: RADIUS.card, overflow: 'hidden' },
});
