import { useMutation } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useStore } from 'zustand';

import { FormTextField } from '../../../components/FormTextField';
import { IconButton } from '../../../components/IconButton';
import { TextField } from '../../../components/TextField';
import { getEventLocation } from '../../../domain/eld/eventLocation';
import { canTrackLocation } from '../../../domain/location';
import { useNowMs } from '../../../hooks/useNowMs';
import { useRuntime } from '../../../hooks/useRuntime';
import type { StatusChangeForm } from '../../../validation/dutyLog';

const REFRESH_INTERVAL_MS = 60_000;

type Props = Readonly<{ control: Control<StatusChangeForm>; isReducedPrecision: boolean }>;

/** The location that a new record gets. The driver can type one only without a position. */
export function CurrentLocationField({ control, isReducedPrecision }: Props): ReactNode {
  const { dutyLog, locationFeed } = useRuntime();
  const { access, lastFix } = useStore(locationFeed.store);
  const vehicleState = useStore(dutyLog.vehicleStore);
  const nowMs = useNowMs(REFRESH_INTERVAL_MS);
  const location = getEventLocation({ lastFix, vehicleState, nowMs }, isReducedPrecision);
  const hasPosition = location.locationSource === 'gps';
  const setHasPosition = useController({ control, name: 'hasPosition' }).field.onChange;
  const { mutate: requestFix, isPending: isLocating } = useMutation({
    async mutationFn({ canPrompt }: { canPrompt: boolean }) {
      if (canPrompt) await locationFeed.requestAccess('foreground');
      await locationFeed.getCurrentFix();
    },
  });

  useEffect(() => requestFix({ canPrompt: false }), [requestFix, nowMs]);
  useEffect(() => void setHasPosition(hasPosition), [setHasPosition, hasPosition]);

  const locateButton = (
    <IconButton
      icon={hasPosition ? 'crosshairs-gps' : 'crosshairs-question'}
      label="Find my location"
      color={hasPosition ? 'accent' : 'textMuted'}
      onPress={() => requestFix({ canPrompt: true })}
    />
  );

  if (hasPosition) {
    return (
      <TextField
        label="Location"
        value={location.locationText}
        hint={isReducedPrecision ? 'For your privacy, only the rough area is logged.' : undefined}
        readOnly
        trailing={locateButton}
      />
    );
  }
  const cause = canTrackLocation(access) ? 'No GPS position.' : 'Precise location is off.';
  return (
    <FormTextField
      control={control}
      name="locationText"
      label="Location"
      placeholder="Town and state"
      hint={isLocating ? 'Finding your location…' : `${cause} Type where you are.`}
      autoCapitalize="words"
      trailing={locateButton}
    />
  );
}
