import { mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import Share, { type ShareOptions } from 'react-native-share';

import { sanitizeFileName, type ShareService } from '../services';
import { EXPORT_DIRECTORY, toFileUri } from './files';

async function openShareSheet(options: ShareOptions): Promise<void> {
  await Share.open({ ...options, failOnCancel: false });
}

export const share: ShareService = {
  shareText: message => openShareSheet({ message }),

  shareFile: file => openShareSheet({ url: file.uri, type: file.mimeType }),

  // The file stays in the cache, because an Android target reads it after the sheet closes.
  async shareDocument({ name, mimeType, content }) {
    const path = `${EXPORT_DIRECTORY}/${sanitizeFileName(name)}`;
    await mkdir(EXPORT_DIRECTORY);
    await writeFile(path, content, 'utf8');
    return openShareSheet({ url: toFileUri(path), type: mimeType });
  },
};
