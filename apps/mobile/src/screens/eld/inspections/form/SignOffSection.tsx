import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Banner } from '../../../../components/Banner';
import { ButtonRow } from '../../../../components/ButtonRow';
import { Chip } from '../../../../components/Chip';
import { FieldError } from '../../../../components/FieldError';
import { SectionHeader } from '../../../../components/SectionHeader';
import { SignatureField } from '../../../../components/SignatureField';
import { getIsSafeToOperate } from '../../../../domain/inspections/draft';
import { signDraft } from '../../../../domain/inspections/priorDefects';
import { formatCount } from '../../../../domain/text';
import type { SectionProps } from './draftForm';

const CONDITIONS = [
  { isSafeToOperate: true, label: 'Safe', tone: 'accent', icon: 'shield-check-outline' },
  { isSafeToOperate: false, label: 'Unsafe', tone: 'danger', icon: 'alert-octagon-outline' },
] as const;

type Props = SectionProps & Readonly<{ onDrawingChange: (isDrawing: boolean) => void }>;

export function SignOffSection({ form, onDrawingChange }: Props): ReactNode {
  const { draft, errors, priorDefects, changeDraft, getFieldRef } = form;
  const reviewClause =
    priorDefects.length > 0 &&
    `, and that I reviewed the repair status of ${formatCount(priorDefects.length, 'earlier defect')}`;

  return (
    <>
      <SectionHeader title="Safe to operate?" />
      <View ref={getFieldRef('condition')} style={styles.field}>
        <View role="radiogroup" aria-label="Condition">
          <ButtonRow>
            {CONDITIONS.map(({ isSafeToOperate, ...chipProps }) => (
              <Chip
                isLarge
                key={chipProps.label}
                {...chipProps}
                accessibilityLabel={`${chipProps.label} to operate`}
                isSelected={getIsSafeToOperate(draft) === isSafeToOperate}
                onPress={() => changeDraft((current) => ({ ...current, isSafeToOperate }))}
              />
            ))}
          </ButtonRow>
        </View>
        <FieldError message={errors.get('condition')} />
      </View>
      {draft.isSafeToOperate === false && (
        <Banner
          tone="danger"
          title="Don’t drive until it’s repaired"
          message="Call your fleet too. This report reaches them only when you have signal."
        />
      )}
      <SectionHeader title="Signature" />
      <View ref={getFieldRef('signature')} style={styles.field}>
        <AppText variant="secondary" color="textMuted">
          I certify that I inspected this equipment and this report is true{reviewClause}.
        </AppText>
        <SignatureField
          value={draft.signature}
          onChange={(signature) =>
            changeDraft((current) => signDraft(current, signature, priorDefects))
          }
          onDrawingChange={onDrawingChange}
          error={errors.get('signature')}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  field: { gap: 8 },
});
