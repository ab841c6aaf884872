import { useStore } from 'zustand';

import type { RecorderState } from '../../application/recorder/recorderState';
import { useRuntime } from '../useRuntime';

/** The state changes with every frame, so `selectValue` should return only what is shown. */
export function useRecorder<Value>(selectValue: (state: RecorderState) => Value): Value {
  return useStore(useRuntime().recorder.store, selectValue);
}
