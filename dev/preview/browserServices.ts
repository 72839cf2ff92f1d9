import { createApi } from '@bidtayaar/app/src/api/client';
import { systemBrowser } from '@bidtayaar/app/src/services/phone/browser';
import type { Files, Network, Services, Sharing, TokenVault } from '@bidtayaar/app/src/services/types';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { localUrl, PORTS } from '../local/addresses';

declare global {
  /** Set by a test before the page loads, to reach a server on a port of its own. */
  var previewServerUrl: string | undefined;
}

const TOKEN_KEY = 'preview-keychain';

const vault: TokenVault = {
  read: async () => localStorage.getItem(TOKEN_KEY),
  write: async (value) => localStorage.setItem(TOKEN_KEY, value),
  clear: async () => localStorage.removeItem(TOKEN_KEY),
};

const network: Network = {
  isConnected: async () => navigator.onLine,
  onConnect(listener) {
    addEventListener('online', listener);
    return () => removeEventListener('online', listener);
  },
};

/** A phone without WhatsApp, whose share sheet is the browser's own confirm box. */
const sharing: Sharing = {
  copy: (text) => navigator.clipboard.writeText(text),
  share: async (text) => confirm(text),
  sendToWhatsApp: async () => false,
};

const files: Files = {
  async exportText(name, text) {
    const href = URL.createObjectURL(new Blob([text], { type: 'text/plain;charset=utf-8' }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
  // A download leaves no copy with the app.
  clearExports: async () => undefined,
};

export const browserServices: Services = {
  storage: AsyncStorage,
  vault,
  network,
  sharing,
  files,
  browser: systemBrowser(location.origin),
  connect: () => createApi(globalThis.previewServerUrl ?? localUrl(PORTS.server), network),
  newId: () => crypto.randomUUID(),
  now: () => Date.now(),
  hideSplash: () => undefined,
};
