import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useStore } from 'zustand';

import { Banner } from '../../../../components/Banner';
import { ChipGroup } from '../../../../components/ChipGroup';
import { FormTextField } from '../../../../components/FormTextField';
import { useRuntime } from '../../../../hooks/useRuntime';
import { transferSchema, type TransferRequest } from '../../../../validation/transfer';
import { METHOD_LABELS } from './transferText';

const METHOD_OPTIONS = transferSchema.entries.method.options.map((value) => ({
  value,
  label: METHOD_LABELS[value],
}));

type Props = Readonly<{ control: Control<TransferRequest>; onSubmit: () => void }>;

export function TransferFields({ control, onSubmit }: Props): ReactNode {
  const isOnline = useStore(useRuntime().connectivity.store, (state) => state.isOnline);
  const { field } = useController({ control, name: 'method' });
  return (
    <>
      {!isOnline && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          title="You seem to be offline"
          message="You can show the officer your logs on this screen instead."
        />
      )}
      <ChipGroup
        label="Method"
        options={METHOD_OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
      <FormTextField
        control={control}
        name="routingCode"
        label="Routing code"
        hint="Leave it empty if the officer gives you none."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
