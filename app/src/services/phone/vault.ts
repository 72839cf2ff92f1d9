import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';
import type { TokenVault } from '../types';

const KEY = 'bidtayaar.session';

export const vault: TokenVault = {
  read: () => getItemAsync(KEY),
  write: (value) => setItemAsync(KEY, value, { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY }),
  clear: () => deleteItemAsync(KEY),
};
