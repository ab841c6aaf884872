import type { ImagePicker } from '../../src/platform/imagePicker';
import type { FakeEnvironment } from './environment';

export type FakeImagePicker = ImagePicker;

export function createFakeImagePicker(_environment: FakeEnvironment): FakeImagePicker {
  return {};
}
