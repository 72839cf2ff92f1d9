import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Files } from '../types';

function exportsFolder(): Directory {
  return new Directory(Paths.cache, 'exports');
}

export const files: Files = {
  async exportText(name, text) {
    const folder = exportsFolder();
    folder.create({ idempotent: true });
    const file = new File(folder, name);
    file.create({ overwrite: true });
    file.write(text);
    // The app's own folder is closed to the owner; the share sheet saves to Files or any other app.
    await shareAsync(file.uri, { mimeType: 'text/plain', UTI: 'public.plain-text' });
  },
  async clearExports() {
    const folder = exportsFolder();
    if (folder.exists) folder.delete();
  },
};
