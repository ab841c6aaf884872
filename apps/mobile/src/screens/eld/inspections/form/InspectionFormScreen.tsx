import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { AppText } from '../../../../components/AppText';
import { Banner } from '../../../../components/Banner';
import { Button } from '../../../../components/Button';
import { ProgressBar } from '../../../../components/ProgressBar';
import { Screen } from '../../../../components/Screen';
import { ScreenHeader } from '../../../../components/ScreenHeader';
import { SectionHeader } from '../../../../components/SectionHeader';
import { countAnsweredItems, type InspectionDraft } from '../../../../domain/inspections/draft';
import {
  formatInspectionTitle,
  INSPECTION_TYPE_LABELS,
} from '../../../../domain/inspections/inspection';
import { selectPriorDefects } from '../../../../domain/inspections/priorDefects';
import { formatCount } from '../../../../domain/text';
import {
  useInspectionDraft,
  useInspectionHistory,
  useIsDraftUnsaved,
} from '../../../../hooks/eld/useInspections';
import { useRuntime } from '../../../../hooks/useRuntime';
import { useScreenSubmission } from '../../../../hooks/useSubmission';
import { SPACING } from '../../../../theme/metrics';
import { validateDraft } from '../../../../validation/inspection';
import { Checklist } from './Checklist';
import { DiscardDraftButton } from './DiscardDraftButton';
import type { DraftForm } from './draftForm';
import { OnDutyOffer } from './OnDutyOffer';
import { PriorDefectList, StaleDefectsNotice } from './PriorDefectList';
import { SignOffSection } from './SignOffSection';
import { TrailerSections } from './TrailerSections';
import { TypeChoice } from './TypeChoice';
import { useFieldScrolling } from './useFieldScrolling';
import { useIsAddingPhotos } from './usePhotoPicker';
import { VehicleSection } from './VehicleSection';

function summarizeErrors({ items }: InspectionDraft, errorCount: number): string {
  const isOnlyChecklist = items.length - countAnsweredItems(items) === errorCount;
  const subject = formatCount(errorCount, 'item still needs', 'items still need');
  return `${subject} ${isOnlyChecklist ? 'an answer' : 'your attention'}`;
}

export function InspectionFormScreen({ route }: StaticScreenProps<{ draftId: string }>): ReactNode {
  const { inspections, services, reportError } = useRuntime();
  const draft = useInspectionDraft(route.params.draftId);
  const isUnsaved = useIsDraftUnsaved(draft.id);
  const isAddingPhotos = useIsAddingPhotos(draft.id);
  const { data: history } = useInspectionHistory();
  const submission = useScreenSubmission(inspections.submitDraft);
  const { scrollRef, contentRef, getFieldRef, scrollToField } = useFieldScrolling();
  const [isSubmitAttempted, setIsSubmitAttempted] = useState(false);
  const [isDrawing, setIsDrawing] = useState(false);

  useEffect(() => {
    // A network that blocks the WebSocket announces no new defect.
    inspections.download().catch(reportError);
    // Android can deliver the picker's result after the runtime has started.
    inspections.recoverPendingPhotos().catch(reportError);
  }, [inspections, reportError]);

  const priorDefects = selectPriorDefects(draft, history?.unreviewedDefects ?? []);
  const errors = validateDraft(draft, priorDefects);
  const answeredCount = countAnsweredItems(draft.items);
  const form: DraftForm = {
    draft,
    priorDefects,
    errors: isSubmitAttempted ? errors : new Map(),
    changeDraft: (applyChange) => void inspections.updateDraft(draft.id, applyChange),
    getFieldRef,
  };

  function retrySave(): void {
    form.changeDraft((current) => current);
  }

  function submitForm(): void {
    const [firstInvalidId] = errors.keys();
    Keyboard.dismiss();
    setIsSubmitAttempted(firstInvalidId !== undefined);
    if (firstInvalidId === undefined) return submission.mutate(draft);
    scrollToField(firstInvalidId);
    services.haptics.playWarning().catch(reportError);
  }

  return (
    <Screen
      scrollRef={scrollRef}
      isScrollEnabled={!isDrawing}
      header={
        <>
          <ScreenHeader
            title={formatInspectionTitle(draft.type, draft.vehicle?.unitNumber)}
            isModal
            trailing={
              <AppText variant="label" color="textMuted">
                {answeredCount} of {draft.items.length}
              </AppText>
            }
          />
          <View style={styles.progress}>
            <ProgressBar fraction={answeredCount / draft.items.length} />
          </View>
        </>
      }
      footer={
        <>
          {(submission.isError || isUnsaved) && (
            <Banner
              tone="danger"
              title="Can’t save on this phone"
              message="Don’t quit Mileward. Free up some storage, then retry."
              action={{ label: 'Retry', onPress: submission.isError ? submitForm : retrySave }}
            />
          )}
          {form.errors.size > 0 && (
            <AppText
              role="alert"
              accessibilityLiveRegion="polite"
              variant="label"
              color="danger"
              isCentered
            >
              {summarizeErrors(draft, errors.size)}
            </AppText>
          )}
          <Button
            label={isAddingPhotos ? 'Adding photos…' : 'Submit inspection'}
            isDisabled={isAddingPhotos}
            isBusy={submission.isPending || submission.isSuccess}
            onPress={submitForm}
          />
        </>
      }
    >
      <View ref={contentRef} collapsable={false} style={styles.content}>
        <TypeChoice form={form} />
        {draft.type === 'pre' && history && (
          <StaleDefectsNotice downloadedAtMs={history.downloadedAtMs} />
        )}
        <PriorDefectList form={form} trailerNumber={null} />
        <VehicleSection form={form} />
        <SectionHeader title="Walk-around" />
        <Checklist form={form} />
        <TrailerSections form={form} />
        <SignOffSection form={form} onDrawingChange={setIsDrawing} />
        {draft.editedAtMs !== null && <DiscardDraftButton draftId={draft.id} />}
      </View>
      <OnDutyOffer note={`${INSPECTION_TYPE_LABELS[draft.type]} inspection`} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { paddingHorizontal: SPACING.screenMargin, paddingBottom: 8 },
  content: { gap: SPACING.gap, paddingTop: 8 },
});
