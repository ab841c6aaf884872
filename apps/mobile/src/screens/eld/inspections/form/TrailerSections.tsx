import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '../../../../components/Button';
import { ConfirmSheet } from '../../../../components/ConfirmSheet';
import { IconButton } from '../../../../components/IconButton';
import { SectionHeader } from '../../../../components/SectionHeader';
import { TextField } from '../../../../components/TextField';
import { MAX_TRAILER_COUNT } from '../../../../domain/eld/fieldLimits';
import { formatTrailer } from '../../../../domain/inspections/checklist';
import {
  addTrailer,
  normalizeTrailerNumber,
  removeTrailer,
  replaceTrailer,
  type DraftTrailer,
} from '../../../../domain/inspections/draft';
import { useRuntime } from '../../../../hooks/useRuntime';
import { Checklist } from './Checklist';
import type { SectionProps } from './draftForm';
import { PriorDefectList } from './PriorDefectList';

export function TrailerSections({ form }: SectionProps): ReactNode {
  const { generateId } = useRuntime().services;
  const { items, trailers } = form.draft;
  // The sheet is outside the trailer's section, so that it can close after the section is gone.
  const [removingId, setRemovingId] = useState<string | null>(null);

  function confirmRemoval(trailerId: string): void {
    setRemovingId(null);
    form.changeDraft((draft) => removeTrailer(draft, trailerId));
  }

  function requestRemoval(trailerId: string): void {
    const hasAnswers = items.some((item) => item.trailerId === trailerId && item.ok !== null);
    if (hasAnswers) setRemovingId(trailerId);
    else confirmRemoval(trailerId);
  }

  return (
    <>
      {trailers.map((trailer) => (
        <TrailerSection
          key={trailer.id}
          form={form}
          trailer={trailer}
          onRemove={() => requestRemoval(trailer.id)}
        />
      ))}
      {trailers.length < MAX_TRAILER_COUNT && (
        <Button
          label={trailers.length === 0 ? 'Add a trailer' : 'Add another trailer'}
          icon="truck-trailer"
          variant="tonal"
          onPress={() => form.changeDraft((draft) => addTrailer(draft, '', generateId))}
        />
      )}
      <ConfirmSheet
        isVisible={removingId !== null}
        title="Remove this trailer?"
        message="Its answers, notes and photos are removed from this inspection."
        confirmLabel="Remove"
        isDestructive
        onConfirm={() => removingId && confirmRemoval(removingId)}
        onCancel={() => setRemovingId(null)}
      />
    </>
  );
}

type TrailerProps = SectionProps & Readonly<{ trailer: DraftTrailer; onRemove: () => void }>;

function TrailerSection({ form, trailer, onRemove }: TrailerProps): ReactNode {
  const { errors, changeDraft, getFieldRef } = form;
  const title = formatTrailer(trailer.number);
  return (
    <>
      <SectionHeader title={title} />
      <View ref={getFieldRef(trailer.id)}>
        <TextField
          label="Trailer number"
          value={trailer.number}
          onChangeText={(number) =>
            changeDraft((draft) => replaceTrailer(draft, { ...trailer, number }))
          }
          error={errors.get(trailer.id)}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
          trailing={
            <IconButton
              icon="trash-can-outline"
              label={`Remove ${title}`}
              color="textMuted"
              onPress={onRemove}
            />
          }
        />
      </View>
      <PriorDefectList form={form} trailerNumber={normalizeTrailerNumber(trailer.number)} />
      <Checklist form={form} trailer={trailer} />
    </>
  );
}
