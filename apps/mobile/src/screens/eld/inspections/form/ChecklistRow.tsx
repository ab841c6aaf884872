import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Chip } from '../../../../components/Chip';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { COMPONENT_LABELS } from '../../../../domain/inspections/checklist';
import { answerItem, hasDetails, type DraftItem } from '../../../../domain/inspections/draft';
import { useColors } from '../../../../theme/ThemeContext';
import { DefectEditor } from './DefectEditor';
import type { SectionProps } from './draftForm';

type Props = SectionProps &
  Readonly<{ item: DraftItem; partLabel: string; hasOpenDefect: boolean }>;

export function ChecklistRow({ form, item, partLabel, hasOpenDefect }: Props): ReactNode {
  const { errors, changeDraft, getFieldRef } = form;
  const colors = useColors();
  const [isConfirmingOk, setIsConfirmingOk] = useState(false);
  const error = errors.get(item.id);
  // Not a `FieldError`: a screen reader would announce it for every unanswered item.
  const caption = error ?? (hasOpenDefect ? 'Earlier defect not repaired' : undefined);

  function setAnswer(ok: boolean): void {
    setIsConfirmingOk(false);
    changeDraft((draft) => answerItem(draft, item.id, ok));
  }

  function requestOk(): void {
    if (item.ok === false && hasDetails(item)) setIsConfirmingOk(true);
    else setAnswer(true);
  }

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
          {item.ok === null && caption ? (
            <AppText variant="label" color="danger">
              {caption}
            </AppText>
          ) : null}
        </View>
        <View role="radiogroup" style={styles.answers}>
          <Chip
            isLarge
            label="OK"
            accessibilityLabel={`${partLabel}: OK`}
            icon={item.ok ? 'check' : undefined}
            isSelected={item.ok === true}
            onPress={requestOk}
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
      {hasDetails(item) && (
        <ConfirmSheet
          isVisible={isConfirmingOk}
          title="Remove this defect?"
          message={`${partLabel} will be reported as OK. Your fleet won’t get your note or photos.`}
          confirmLabel="Mark OK"
          cancelLabel="Keep defect"
          isDestructive
          onConfirm={() => setAnswer(true)}
          onCancel={() => setIsConfirmingOk(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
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
