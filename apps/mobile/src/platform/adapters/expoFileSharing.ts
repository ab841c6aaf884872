import type { FileSharing } from '../fileSharing';

export function createExpoFileSharing(): FileSharing {
  return {};
}
