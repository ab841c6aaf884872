import type { ReactNode } from 'react';

import { ListCard } from '../../../components/ListCard';
import { SwitchRow } from '../../../components/SwitchRow';
import { getAllowedCategory } from '../../../domain/eld/changes/statusChange';
import type { DutyStatus, SpecialCategory } from '../../../domain/eld/events';
import { SPECIAL_CATEGORY_LABELS } from '../../../domain/eld/labels';
import { useDriver } from '../../../hooks/useDriver';

const CATEGORY_DESCRIPTIONS: Record<SpecialCategory, string> = {
  PC: 'Moving the truck on your own time',
  YM: 'Moving the truck off public roads',
};

type Props = Readonly<{
  status: DutyStatus;
  value: SpecialCategory | null;
  onChange: (value: SpecialCategory | null) => void;
}>;

/** Shows nothing unless the fleet allows a special category with `status`. */
export function SpecialCategorySwitch({ status, value, onChange }: Props): ReactNode {
  const category = getAllowedCategory(useDriver(), status) ?? value;
  if (!category) return null;
  return (
    <ListCard>
      <SwitchRow
        title={SPECIAL_CATEGORY_LABELS[category]}
        subtitle={CATEGORY_DESCRIPTIONS[category]}
        isOn={value !== null}
        onChange={(isOn) => onChange(isOn ? category : null)}
      />
    </ListCard>
  );
}
