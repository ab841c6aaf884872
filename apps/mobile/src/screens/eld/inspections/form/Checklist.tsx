import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Button } from '../../../../components/Button';
import { Chip } from '../../../../components/Chip';
import { FieldError } from '../../../../components/FieldError';
import { ListCard } from '../../../../components/ListCard';
import { COMPONENT_LABELS, formatPart } from '../../../../domain/inspections/checklist';
import {
  answerItem,
  countAnsweredItems,
  passRemainingItems,
  type DraftItem,
  type DraftTrailer,
} from '../../../../domain/inspections/draft';
import { RADIUS } from '../../../../theme/metrics';
import { useColors } from '../../../../theme/ThemeContext';
import { DefectEditor } from './DefectEditor';
import type { SectionProps } from './draftForm';

type Props = SectionProps & Readonly<{ trailer?: DraftTrailer }>;

/** The items of `trailer`, or without it those of the vehicle. */
export function Checklist({ form, trailer }: Props): ReactNode {
  const trailerId = trailer?.id ?? null;
  const items = form.draft.items.filter((item) => item.trailerId === trailerId);
  const remainingCount = items.length - countAnsweredItems(items);
  const quantifier = remainingCount === items.length ? 'all' : 'the other';
  return (
    <>
      <View style={styles.clip}>
        <ListCard>
          {items.map((item) => (
            <ChecklistRow
              key={item.id}
              form={form}
              item={item}
              partLabel={formatPart({ ...item, trailerNumber: trailer?.number ?? null })}
            />
          ))}
        </ListCard>
      </View>
      {remainingCount > 1 && (
        <Button
          label={`Mark ${quantifier} ${remainingCount} OK`}
          icon="check-all"
          variant="outlined"
          onPress={() => form.changeDraft((draft) => passRemainingItems(draft, trailerId))}
        />
      )}
    </>
  );
}

type RowProps = SectionProps & Readonly<{ item: DraftItem; partLabel: string }>;

function ChecklistRow({ form, item, partLabel }: RowProps): ReactNode {
  const { errors, changeDraft, getFieldRef } = form;
  const colors = useColors();
  const error = errors.get(item.id);
  const setAnswer = (ok: boolean): void => changeDraft((draft) => answerItem(draft, item.id, ok));

  return (
    <View
      ref={getFieldRef(item.id)}
      role="group"
      aria-label={partLabel}
      style={[
        styles.row,
        error !== undefined && { backgroundColor: colors.dangerSoft, borderColor: colors.danger },
      ]}
    >
      <View style={styles.question}>
        <View style={styles.label}>
          <AppText variant="bodyStrong">{COMPONENT_LABELS[item.component]}</AppText>
          {item.ok === null && <FieldError message={error} />}
        </View>
        <View role="radiogroup" style={styles.answers}>
          <Chip
            isLarge
            label="OK"
            accessibilityLabel={`${partLabel}: OK`}
            icon={item.ok ? 'check' : undefined}
            isSelected={item.ok === true}
            onPress={() => setAnswer(true)}
          />
          <Chip
            isLarge
            label="Defect"
            accessibilityLabel={`${partLabel}: defect`}
            tone="danger"
            isSelected={item.ok === false}
            onPress={() => setAnswer(false)}
          />
        </View>
      </View>
      {item.ok === false && <DefectEditor form={form} item={item} partLabel={partLabel} />}
    </View>
  );
}

const styles = StyleSheet.create({
  clip: { borderRadius: RADIUS.card, overflow: 'hidden' },
  // The highlight reaches the card's edges, across its padding.
  row: {
    marginHorizontal: -16,
    paddingLeft: 13,
    paddingRight: 16,
    paddingVertical: 8,
    borderLeftWidth: 3,
    borderColor: 'transparent',
  },
  question: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 8 },
  // The label takes the spare width. Answers that wrap below it fill their own line.
  label: { flexGrow: 100, flexBasis: 100 },
  answers: { flexGrow: 1, flexDirection: 'row', gap: 8 },
});
