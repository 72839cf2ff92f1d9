import { openAuthSessionAsync, openBrowserAsync } from 'expo-web-browser';
import type { Browser } from '../types';

export function systemBrowser(signInReturnUrl: string): Browser {
  return {
    async openPage(url): Promise<void> {
      await openBrowserAsync(url);
    },
    async openSignIn(url): Promise<string | null> {
      const result = await openAuthSessionAsync(url, signInReturnUrl);
      return result.type === 'success' ? result.url : null;
    },
  };
}
