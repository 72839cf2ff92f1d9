import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import type { Browser } from '../types';

export function systemBrowser(signInReturnUrl: string): Browser {
  return {
    async openPage(url) {
      await openBrowserAsync(url);
    },
    async openSignIn(url) {
      const result = await openAuthSessionAsync(url, signInReturnUrl);
      return result.type === 'success' ? result.url : null;
    },
  };
}
