import type { ImagePicker } from '../imagePicker';

export function createExpoImagePicker(): ImagePicker {
  return {};
}
