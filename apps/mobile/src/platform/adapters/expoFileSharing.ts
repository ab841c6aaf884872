import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import type { FileSharing } from '../fileSharing';

export function createExpoFileSharing(): FileSharing {
  return {
    async shareCsvFile({ name, content }) {
      // The receiving app can read a file after the sheet closes, so the next share deletes it.
      const directory = new Directory(Paths.cache, 'shared');
      if (directory.exists) directory.delete();
      directory.create();
      const file = new File(directory, name);
      file.create();
      file.write(content);
      await shareAsync(file.uri, {
        mimeType: 'text/csv',
        UTI: 'public.comma-separated-values-text',
      });
    },
  };
}
