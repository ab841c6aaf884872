import type { NativeComponents } from '../NativeComponents';
import { CanvasSignaturePad } from './CanvasSignaturePad';
import { ExpoVideoPlayer } from './ExpoVideoPlayer';
import { MapboxMapView } from './MapboxMapView';
import { SystemDatePicker } from './SystemDatePicker';
import { SystemTimePicker } from './SystemTimePicker';

export const DEVICE_COMPONENTS: NativeComponents = {
  DatePicker: SystemDatePicker,
  MapView: MapboxMapView,
  SignaturePad: CanvasSignaturePad,
  TimePicker: SystemTimePicker,
  VideoPlayer: ExpoVideoPlayer,
};
