import type { RefCallback } from 'react';
import { View } from 'react-native';

import type { DraftChange, InspectionDraft } from '../../../../domain/inspections/draft';
import type { PriorDefect } from '../../../../domain/inspections/priorDefects';
import type { DraftErrors } from '../../../../validation/inspection';

/** What each section of the form reads and calls. */
export interface DraftForm {
  draft: InspectionDraft;
  priorDefects: PriorDefect[];
  /** Empty until the driver has tried to submit. */
  errors: DraftErrors;
  changeDraft(applyChange: DraftChange): void;
  /** Returns the ref of the view to scroll to for the error with the key `fieldId`. */
  getFieldRef(fieldId: string): RefCallback<View>;
}

export type SectionProps = Readonly<{ form: DraftForm }>;
