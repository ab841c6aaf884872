import { createContext, use, type ComponentType } from 'react';

import type { DatePickerProps } from './datePicker';
import type { MapViewProps } from './mapView';
import type { SignaturePadProps } from './signaturePad';
import type { TimePickerProps } from './timePicker';
import type { VideoPlayerProps } from './videoPlayer';

/** Views that need native code. An entry point passes the real ones or fakes. */
export interface NativeComponents {
  DatePicker: ComponentType<DatePickerProps>;
  MapView: ComponentType<MapViewProps>;
  SignaturePad: ComponentType<SignaturePadProps>;
  TimePicker: ComponentType<TimePickerProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}

export const NativeComponentsContext = createContext<NativeComponents | null>(null);

export function useNativeComponents(): NativeComponents {
  const components = use(NativeComponentsContext);
  if (!components) throw new Error('useNativeComponents needs a NativeComponentsContext provider');
  return components;
}
