import {
  sanitizeFileName,
  type ClipboardService,
  type LocalFile,
  type NetworkService,
  type PermissionService,
  type PhotoLibrary,
  type ShareService,
} from '../../../src/services';
import { clearSimulation, getSimulation } from './simulation';

function downloadFile({ uri, name }: Pick<LocalFile, 'uri' | 'name'>): void {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

export const network: NetworkService = {
  subscribe(listener) {
    const notifyListener = () => listener(navigator.onLine);
    const controller = new AbortController();
    window.addEventListener('online', notifyListener, { signal: controller.signal });
    window.addEventListener('offline', notifyListener, { signal: controller.signal });
    notifyListener();
    return () => controller.abort();
  },
};

export const clipboard: ClipboardService = {
  copyText: text => navigator.clipboard.writeText(text),
};

/** A download stands in for the share sheet. */
export const share: ShareService = {
  shareText: content => share.shareDocument({ name: 'Lemma.txt', mimeType: 'text/plain', content }),
  shareFile: async file => downloadFile(file),
  shareDocument({ name, mimeType, content }) {
    const uri = URL.createObjectURL(new Blob([content], { type: mimeType }));
    return share.shareFile({ uri, name: sanitizeFileName(name), mimeType });
  },
};

export const photoLibrary: PhotoLibrary = {
  async saveImage(file) {
    downloadFile(file);
    return { status: 'saved' };
  },
};

export const permissions: PermissionService = {
  request: async name => getSimulation(name) ?? 'granted',
  /** Acts as a user who grants every permission in Settings. */
  async openSettings() {
    clearSimulation('camera');
    clearSimulation('microphone');
    clearSimulation('photoLibraryAdd');
  },
};
