import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ButtonRow } from '../../../../components/ButtonRow';
import { Chip } from '../../../../components/Chip';
import { INSPECTION_TYPE_LABELS } from '../../../../domain/inspections/inspection';
import type { SectionProps } from './draftForm';

const INSPECTION_TYPES = ['pre', 'post'] as const;

export function TypeChoice({ form }: SectionProps): ReactNode {
  return (
    <View role="radiogroup" aria-label="Inspection type">
      <ButtonRow>
        {INSPECTION_TYPES.map((type) => (
          <Chip
            isLarge
            key={type}
            label={INSPECTION_TYPE_LABELS[type]}
            icon={type === 'pre' ? 'road-variant' : 'flag-checkered'}
            isSelected={type === form.draft.type}
            onPress={() => form.changeDraft((draft) => ({ ...draft, type }))}
          />
        ))}
      </ButtonRow>
    </View>
  );
}
