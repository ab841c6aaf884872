import type { NativeComponents } from '../NativeComponents';
import { CanvasSignaturePad } from './CanvasSignaturePad';
import { ExpoVideoPlayer } from './ExpoVideoPlayer';
import { MapboxMapView } from './MapboxMapView';
import { SystemTimePicker } from './SystemTimePicker';

export const DEVICE_COMPONENTS: NativeComponents = {
  MapView: MapboxMapView,
  SignaturePad: CanvasSignaturePad,
  TimePicker: SystemTimePicker,
  VideoPlayer: ExpoVideoPlayer,
};
